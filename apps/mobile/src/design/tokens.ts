import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  screen: 20,
} as const;

export const radii = { thumbnail: 12, control: 14, card: 18, sheet: 24, full: 999 } as const;

export const durationsMs = { fast: 120, normal: 200, slow: 320 } as const;

export const MIN_TOUCH_SIZE = 44;

/** One family per weight: Android cannot select a weight from fonts that are loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  boldItalic: 'Inter_700Bold_Italic',
  extrabold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export type FontName = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
  title: { fontFamily: fonts.extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  heading: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
