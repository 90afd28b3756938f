export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};

export const RADII = {
  tile: 12,
  control: 14,
  button: 16,
  surface: 20,
  sheet: 24,
  dockedBar: 28,
  pill: 999,
};

export const SIZES = {
  touchTarget: 48,
  button: 56,
  icon: 21,
  smallIcon: 15,
  iconStroke: 1.8,
  maxContentWidth: 720,
};

export const SHADOWS = {
  surface: '0 1px 2px rgba(16,24,40,0.05), 0 6px 18px rgba(16,24,40,0.05)',
  dockedBar: '0 -2px 20px rgba(16,24,40,0.1)',
  accent: '0 8px 22px rgba(0,70,130,0.26)',
};

const FONTS = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

export const TEXT_STYLES = {
  value: {
    fontFamily: FONTS.black,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1,
  },
  pageTitle: {
    fontFamily: FONTS.black,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: FONTS.black,
    fontSize: 21,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  section: {
    fontFamily: FONTS.black,
    fontSize: 18,
    lineHeight: 23,
    letterSpacing: -0.2,
  },
  rowTitle: {fontFamily: FONTS.black, fontSize: 16, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22},
  input: {fontFamily: FONTS.bold, fontSize: 16},
  control: {fontFamily: FONTS.black, fontSize: 14, lineHeight: 18},
  secondary: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17},
  label: {fontFamily: FONTS.black, fontSize: 12, lineHeight: 16},
  tick: {fontFamily: FONTS.bold, fontSize: 11},
};

export type TextVariant = keyof typeof TEXT_STYLES;
