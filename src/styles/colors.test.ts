import { darkPalette, lightPalette } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_, palette) => {
  it.each([
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['textMuted', 'floatingSurface'],
    ['textMuted', 'divider'],
    ['textMuted', 'primaryContainer'],
    ['secondary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onSecondary', 'secondary'],
    ['onDanger', 'danger'],
    ['onSos', 'sos'],
    ['onInverseSurface', 'inverseSurface'],
    ['danger', 'dangerContainer'],
    ['warning', 'warningContainer'],
    ['success', 'successContainer'],
  ])('gives %s on %s a contrast ratio of at least 4.5', (text, fill) => {
    expect(calculateContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
