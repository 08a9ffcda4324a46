import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  light: 'Figtree_300Light',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONT_FAMILIES.light, fontSize: 64, lineHeight: 74, letterSpacing: -1 },
  screenTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 19, lineHeight: 27 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The limit for text that does not scroll, such as in a bottom bar, so that content keeps its room. */
export const MAX_FIXED_FONT_SCALE = 1.4;

/** Display sizes scale less than body text, as the system text styles of both platforms do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.15,
  screenTitle: 1.25,
  title: 1.35,
  heading: 1.7,
};
