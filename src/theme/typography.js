export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  numeric: 'BarlowSemiCondensed-SemiBold',
  numericBold: 'BarlowSemiCondensed-Bold',
};

export const fontAssets = {
  [fonts.regular]: require('../../assets/fonts/Barlow_400Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/Barlow_500Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Barlow_600SemiBold.ttf'),
  [fonts.numeric]: require('../../assets/fonts/BarlowSemiCondensed_600SemiBold.ttf'),
  [fonts.numericBold]: require('../../assets/fonts/BarlowSemiCondensed_700Bold.ttf'),
};

export const MAX_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fonts.numericBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 17 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
};
