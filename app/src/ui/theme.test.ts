import { DARK_COLORS, LIGHT_COLORS } from './theme';

const CONTENT_BACKGROUNDS = ['background', 'surface', 'pressed', 'accentSurface', 'dangerSurface', 'successSurface'];
const COLOR_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger', 'success'].flatMap((text) =>
    CONTENT_BACKGROUNDS.map((background) => [text, background]),
  ),
  ...['gold', 'silver', 'bronze'].map((background) => ['onAward', background]),
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color of the %s theme has a contrast of 4.5:1 on its backgrounds', (_themeName, colors) => {
  expect(COLOR_PAIRS.filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5)).toEqual(
    [],
  );
});
