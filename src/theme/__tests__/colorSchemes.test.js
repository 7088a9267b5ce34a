import { DARK_COLORS, LIGHT_COLORS } from '../colorSchemes';

const FILLS_BY_TEXT_COLOR = {
  text: ['page', 'card', 'accentFill', 'successFill', 'dangerFill', 'warningFill'],
  muted: ['page', 'card', 'mutedFill', 'selectedFill'],
  accent: ['page', 'card', 'accentFill', 'selectedFill'],
  success: ['card', 'successFill'],
  danger: ['page', 'card', 'dangerFill'],
  warning: ['card', 'warningFill'],
  onSolid: ['accent', 'success', 'danger'],
};
const COLOR_PAIRS = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
  fills.map(fill => [text, fill]),
);

// WCAG 2's relative luminance.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_schemeName, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
