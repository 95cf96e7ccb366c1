/** Each value is both the PostScript name (iOS) and the file name (Android) of a font in assets/fonts. */
export const fontFamilies = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensedBold: 'BarlowSemiCondensed-Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: fontFamilies.condensedBold, fontSize: 40, lineHeight: 46 },
  display: { fontFamily: fontFamilies.condensedBold, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: fontFamilies.condensedBold, fontSize: 26, lineHeight: 31 },
  title: { fontFamily: fontFamilies.condensedBold, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 17 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  tick: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export type TypeVariant = keyof typeof typeScale;
