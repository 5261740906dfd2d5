import { darkColors, hues, lightColors, tones, type ColorName } from './colors';

// WCAG 2.2 success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const textColors = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accentText',
  'success',
  'danger',
] as const;
const surfaceColors = [
  'background',
  'surfaceMuted',
  'pageBackground',
  'cardBackground',
  'floatingBackground',
  'inputBackground',
  'accentSurface',
  'errorBackground',
] as const;

const textPairs: { foreground: ColorName; surface: ColorName }[] = [
  ...textColors.flatMap((foreground) => surfaceColors.map((surface) => ({ foreground, surface }))),
  tones.neutral,
  tones.success,
  { foreground: 'onAccent', surface: 'accent' },
  { foreground: 'onDangerFill', surface: 'dangerFill' },
  { foreground: 'textPrimary', surface: 'selectedTabBackground' },
  { foreground: 'textPrimary', surface: 'controlBackground' },
  { foreground: 'onMediaSecondary', surface: 'documentBackground' },
];

function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  it('gives every text color a contrast of 4.5 on its surfaces', () => {
    const failingPairs = textPairs.filter(
      ({ foreground, surface }) =>
        getContrastRatio(colors[foreground], colors[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives the icon of the selected tab a contrast of 3', () => {
    const ratio = getContrastRatio(colors.accentText, colors.selectedTabBackground);

    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

it.each(Object.entries(hues))(
  'gives the glyph on a %s tile a contrast of 3',
  (_hue, { fill, glyph }) => {
    expect(getContrastRatio(glyph, fill)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  },
);
