import type { TextStyle } from 'react-native';

// Android does not select a runtime-loaded font by fontWeight, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

const { regular, medium, semibold, bold, mono } = fontFamilies;

export const textVariants = {
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.7 },
  title1: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  stepTitle: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title2: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title3: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  callout: { fontFamily: regular, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  calloutStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  subhead: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  subheadMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  subheadStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnoteMedium: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 13 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 13,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
  monoLarge: { fontFamily: mono, fontSize: 24, lineHeight: 30 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
