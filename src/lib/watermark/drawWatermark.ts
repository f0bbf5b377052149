import type { ClipOp, PaintStyle, SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import type { Graphics } from '../../services/photos';
import { brandMark } from '../../styles/brand';
import { watermarkStyle as style } from '../../styles/watermark';
import { formatCalendarDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { wrapText } from '../../utils/textWrap';
import { toCalendarDate } from '../../utils/timeZone';

// Importing Skia's enums as values would load its native module.
const INTERSECT: ClipOp.Intersect = 1;
const STROKE: PaintStyle.Stroke = 1;

const PREFERRED_LINE_COUNT = 2;
const MAX_LINE_COUNT = 3;

export interface WatermarkContent {
  place: { name: string; timeZone: string };
  takenAt: Date;
}

export interface ImageSize {
  width: number;
  height: number;
}

interface TextLine {
  text: string;
  font: SkFont;
  color: string;
}

function createPaint({ skia }: Graphics, color: string): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

function measureTextWidth(font: SkFont, text: string): number {
  const { x, width } = font.measureText(text);
  return x + width;
}

function getLineHeight({ font }: TextLine): number {
  return font.getSize() * style.lineHeightRatio;
}

/** Replaces each character that `font` lacks with the parts of it that `font` has. */
function toDrawableText(font: SkFont, text: string): string {
  const hasGlyph = (character: string): boolean => font.getGlyphIDs(character)[0] !== 0;
  return Array.from(text.normalize('NFC').replace(/\s+/g, ' '))
    .flatMap((character) =>
      hasGlyph(character) ? character : Array.from(character.normalize('NFKD')).filter(hasGlyph),
    )
    .join('')
    .trim();
}

function layOutName(graphics: Graphics, name: string, unit: number, maxWidth: number): TextLine[] {
  let lines: TextLine[] = [];
  for (const fontSize of style.nameFontSizes) {
    const font = graphics.skia.Font(graphics.typeface, fontSize * unit);
    const isFitting = (text: string): boolean => measureTextWidth(font, text) <= maxWidth;
    const texts = wrapText(toDrawableText(font, name), MAX_LINE_COUNT, isFitting);
    lines = texts.map((text) => ({ text, font, color: style.nameColor }));
    if (lines.length <= PREFERRED_LINE_COUNT) {
      break;
    }
  }
  return lines;
}

function drawBrandMark(graphics: Graphics, canvas: SkCanvas, top: number, unit: number): void {
  const { skia } = graphics;
  const outlinePath = skia.Path.MakeFromSVGString(brandMark.outlinePath)!;
  const scale = (style.markHeight * unit) / brandMark.height;
  const outlinePaint = createPaint(graphics, style.nameColor);
  outlinePaint.setStyle(STROKE);
  outlinePaint.setStrokeWidth((style.markOutlineWidth * unit) / scale);

  canvas.save();
  canvas.translate(0, top);
  canvas.scale(scale, scale);
  canvas.drawPath(outlinePath, outlinePaint);
  canvas.clipPath(outlinePath, INTERSECT, true);
  for (const { path, color } of brandMark.shapes) {
    canvas.drawPath(skia.Path.MakeFromSVGString(path)!, createPaint(graphics, color));
  }
  canvas.restore();
}

function drawLines(graphics: Graphics, canvas: SkCanvas, lines: TextLine[], left: number): void {
  let top = 0;
  for (const line of lines) {
    const baseline = top + line.font.getSize();
    canvas.drawText(line.text, left, baseline, createPaint(graphics, line.color), line.font);
    top += getLineHeight(line);
  }
}

/** Draws the mark, the place name and the date at the place in the bottom left corner. */
export function drawWatermark(
  graphics: Graphics,
  canvas: SkCanvas,
  { width, height }: ImageSize,
  { place, takenAt }: WatermarkContent,
): void {
  const { skia, typeface } = graphics;
  const unit = Math.min(width, height) / 100;
  const padding = style.padding * unit;
  const inset = style.margin * unit + padding;
  const textLeft = (style.markHeight * unit * brandMark.width) / brandMark.height + padding;
  const date = formatCalendarDate(toCalendarDate(takenAt, place.timeZone), 'long');
  const lines = [
    ...layOutName(graphics, place.name, unit, width - 2 * inset - textLeft),
    {
      text: joinDetails([date, 'Trailhail']),
      font: skia.Font(typeface, style.captionFontSize * unit),
      color: style.captionColor,
    },
  ];
  const textWidth = Math.max(...lines.map(({ font, text }) => measureTextWidth(font, text)));
  const textHeight = lines.reduce((sum, line) => sum + getLineHeight(line), 0);
  const background = skia.RRectXY(
    skia.XYWHRect(-padding, -padding, textLeft + textWidth + 2 * padding, textHeight + 2 * padding),
    style.cornerRadius * unit,
    style.cornerRadius * unit,
  );

  canvas.save();
  canvas.translate(inset, height - inset - textHeight);
  canvas.drawRRect(background, createPaint(graphics, style.backgroundColor));
  drawBrandMark(graphics, canvas, (textHeight - style.markHeight * unit) / 2, unit);
  drawLines(graphics, canvas, lines, textLeft);
  canvas.restore();
}
