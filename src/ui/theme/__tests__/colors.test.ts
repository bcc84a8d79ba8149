import { darkPalette, lightPalette, type ColorName } from '../colors';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = [
  'background',
  'surface',
  'surfaceMuted',
  'accentSubtle',
  'dangerSubtle',
];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...SURFACES.flatMap((surface): [ColorName, ColorName][] => [
    ['textPrimary', surface],
    ['textSecondary', surface],
    ['danger', surface],
  ]),
  ['textSecondary', 'divider'],
  ['success', 'surface'],
  ['warning', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onAccent', 'accent'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'] as const)(
    'gives control borders on %s a contrast of 3',
    (surface) => {
      expect(getContrast(palette.controlBorder, palette[surface])).toBeGreaterThanOrEqual(3);
    },
  );
});
