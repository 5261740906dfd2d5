/** Colors that are the same in both schemes: the accent, and anything on or around a photo. */
const fixedColors = {
  accent: '#F5B800',
  onAccent: '#2A2520',
  dangerFill: '#C92828',
  onDangerFill: '#FFFFFF',
  switchThumb: '#FFFFFF',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(20, 20, 22, 0.72)',
  onMedia: '#FFFFFF',
  onMediaSecondary: '#C4C0BA',
  documentBackground: '#2A2A28',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAF8F5',
  surfaceMuted: '#F5F2ED',
  pageBackground: '#F5F2ED',
  cardBackground: '#FFFFFF',
  floatingBackground: '#FEFCF9',
  selectedTabBackground: '#ECEAE6',
  controlBackground: '#ECE8E1',
  inputBackground: '#FFFFFF',
  border: '#E6E0D6',
  borderStrong: '#D9D1C4',
  textPrimary: '#2A2520',
  textSecondary: '#5C564E',
  textTertiary: '#726C66',
  accentText: '#8A6408',
  accentSurface: '#FEF7E0',
  accentBorder: '#F3E0A6',
  success: '#2B792B',
  successSurface: '#E8F4E6',
  danger: '#C92828',
  errorBackground: '#FEF2F2',
  errorBorder: '#FECACA',
  backdrop: 'rgba(28, 24, 20, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#1E1E22',
  surfaceMuted: '#27272C',
  pageBackground: '#0C0C0D',
  cardBackground: '#1C1C21',
  floatingBackground: '#2C2C32',
  selectedTabBackground: '#47474D',
  controlBackground: '#3A3A42',
  inputBackground: '#1C1C21',
  border: '#3A3A42',
  borderStrong: '#48484F',
  textPrimary: '#E8E6E3',
  textSecondary: '#C4C0BA',
  textTertiary: '#9A978F',
  accentText: '#F5B800',
  accentSurface: '#302808',
  accentBorder: '#54450E',
  success: '#4ABE4A',
  successSurface: '#16291A',
  danger: '#EA7A7A',
  errorBackground: '#2D1515',
  errorBorder: '#5C2828',
  backdrop: 'rgba(0, 0, 0, 0.62)',
};

/** Solid fills for tiles and charts, each with the glyph color that is legible on it. */
export const hues = {
  yellow: { fill: '#F5B800', glyph: '#2A2520' },
  ochre: { fill: '#B8860B', glyph: '#FFFFFF' },
  orange: { fill: '#D9662B', glyph: '#FFFFFF' },
  red: { fill: '#D84040', glyph: '#FFFFFF' },
  purple: { fill: '#8B6BB1', glyph: '#FFFFFF' },
  blue: { fill: '#4F7CAC', glyph: '#FFFFFF' },
  green: { fill: '#3F9D5A', glyph: '#FFFFFF' },
  lime: { fill: '#4ABE4A', glyph: '#2A2520' },
  gray: { fill: '#5C564E', glyph: '#FFFFFF' },
  beige: { fill: '#C9BFAF', glyph: '#2A2520' },
} as const;

export type Hue = keyof typeof hues;

/** The colors that express a status on banners, badges, tiles and toasts. */
export const tones = {
  neutral: {
    foreground: 'textSecondary',
    surface: 'controlBackground',
    border: 'controlBackground',
  },
  accent: { foreground: 'accentText', surface: 'accentSurface', border: 'accentBorder' },
  success: { foreground: 'success', surface: 'successSurface', border: 'successSurface' },
  danger: { foreground: 'danger', surface: 'errorBackground', border: 'errorBorder' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof tones;
