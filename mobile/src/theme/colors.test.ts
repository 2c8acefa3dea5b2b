import { PALETTES, TONES } from './colors';

const SURFACES = ['background', 'card', 'cardInset'];
const TEXT_COLORS = [
  'foreground',
  'foregroundMuted',
  ...Object.values(TONES).map((tone) => tone.content),
];
const PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => [text, surface])),
  ...Object.values(TONES).flatMap(({ content, container }) => [
    [content, container],
    ['foreground', container],
  ]),
  ...Object.values(TONES).map(({ content }) => ['onPrimary', content]),
  ['background', 'foreground'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['highContrastLight', 7],
  ['highContrastDark', 7],
])('every token pair of the %s palette has a contrast of at least %d', (name, minContrast) => {
  const colors = PALETTES[name];

  const weakPairs = PAIRS.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < minContrast,
  );

  expect(weakPairs).toEqual([]);
});
