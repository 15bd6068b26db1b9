import { darkColors, lightColors } from './colors';

// WCAG 2 relative luminance and contrast ratio.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'positive',
  'negative',
  'premium',
];
const SURFACES = ['background', 'surfaceRaised', 'surfaceVariant'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePositive', 'inverseSurface'],
  ['positive', 'positiveContainer'],
  ['negative', 'negativeContainer'],
  ['premium', 'premiumContainer'],
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives %s text a contrast of at least 4.5', (_scheme, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
