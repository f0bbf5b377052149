import { brandMark, landscapeColors } from '../../src/styles/brand';

/** Side of the square view box of every icon. */
const CANVAS_SIZE = 100;

/** Centers `content`, which is in the mark's coordinates, at `heightRatio` of the canvas height. */
function centerMark(content: string, heightRatio: number): string {
  const scale = (CANVAS_SIZE * heightRatio) / brandMark.height;
  const offsetX = (CANVAS_SIZE - brandMark.width * scale) / 2;
  const offsetY = (CANVAS_SIZE - brandMark.height * scale) / 2;
  return `<g transform="translate(${offsetX} ${offsetY}) scale(${scale})">${content}</g>`;
}

function drawShapes(shapes: readonly { path: string; color: string }[]): string {
  const paths = shapes.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`);
  return `<clipPath id="outline"><path d="${brandMark.outlinePath}"/></clipPath>
    <g clip-path="url(#outline)">${paths.join('')}</g>`;
}

function drawBorder(): string {
  return `<path d="${brandMark.outlinePath}" fill="none" stroke="#FFF" stroke-width="7" stroke-linejoin="round"/>`;
}

/** The border separates the mark's dark peak from a dark background. */
export function drawMark(heightRatio: number): string {
  return centerMark(drawBorder() + drawShapes(brandMark.shapes), heightRatio);
}

/** White on transparent, for icons that the system tints. */
export function drawMonochromeMark(heightRatio: number): string {
  const shapesWithoutSky = brandMark.shapes.slice(1).map(({ path }) => ({ path, color: '#FFF' }));
  return centerMark(drawShapes(shapesWithoutSky) + drawBorder(), heightRatio);
}

export function drawIconBackground(cornerRadius = 0): string {
  const { ridges, ground } = landscapeColors.light;
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${ridges[2]}"/>
      <stop offset="1" stop-color="${ground}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

export function createSvg(content: string, sizePx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
}
