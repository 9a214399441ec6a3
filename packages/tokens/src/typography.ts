/** PostScript names, which select the same font on iOS and Android. */
export const FONTS = {
  title: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
} as const;

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: FONTS.title, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 22 },
  figureLarge: { fontFamily: FONTS.mono, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  figureSmall: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;
