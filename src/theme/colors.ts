export const LIGHT_COLORS = {
  page: '#F5F6F8',
  surface: '#FDFDFE',
  inputFill: '#F4F5F7',
  text: '#181B1F',
  textSecondary: '#5B5F66',
  divider: '#E7EAEE',
  outline: '#7D8794',
  brand: '#0066B2',
  onBrand: '#FFFFFF',
  brandFill: '#E6F4FF',
  brandBorder: '#99D3FF',
  alarm: '#CF1322',
  alarmFill: '#FFF2F0',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  warningLine: '#D97706',
  ok: '#166534',
  okFill: '#DCFCE7',
  neutral: '#475467',
  neutralFill: '#F1F3F5',
  orderMarker: '#0F766E',
  bearingMarker: '#7C3AED',
  /** The selected segment of a segmented control. */
  raisedFill: '#FDFDFE',
  track: '#CDD4DD',
  scrim: 'rgba(12,19,28,0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#0C131C',
  surface: '#18222E',
  inputFill: '#101923',
  text: '#F2F5F8',
  textSecondary: '#A9B4C0',
  divider: '#273442',
  outline: '#6F7D8C',
  brand: '#5CB8FF',
  onBrand: '#06233B',
  brandFill: '#12324D',
  brandBorder: '#1F5C8F',
  alarm: '#FF8A8A',
  alarmFill: '#42191D',
  warning: '#FCD34D',
  warningFill: '#3D2E0B',
  warningLine: '#F59E0B',
  ok: '#6EE7A0',
  okFill: '#123524',
  neutral: '#B6C0CC',
  neutralFill: '#232F3D',
  orderMarker: '#5EEAD4',
  bearingMarker: '#C4A7FF',
  raisedFill: '#101923',
  track: '#324152',
  scrim: 'rgba(0,0,0,0.65)',
};

/** Colours on the blue gradients and on photos, which are the same in both themes. */
export const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  gradientButtonText: '#014A82',
  gradientTrack: 'rgba(255,255,255,0.3)',
  gradientBadge: 'rgba(1,30,56,0.35)',
  photoBackdrop: '#000000',
};

/** Pairs of an offset from 0 to 1 and a colour. */
export type GradientStops = [number, string][];

export const GRADIENTS = {
  lightPage: [
    [0, '#E2E9F2'],
    [0.2, '#EFF3F6'],
    [0.34, '#F5F6F8'],
    [0.7, '#F2F5F4'],
    [1, '#EDF4EC'],
  ],
  darkPage: [
    [0, '#0F1B2A'],
    [0.34, '#0C131C'],
    [1, '#0C1616'],
  ],
  hero: [
    [0, '#0074CC'],
    [0.5, '#0066B2'],
    [1, '#014A82'],
  ],
  accent: [
    [0, '#0092FF'],
    [1, '#0066B2'],
  ],
} satisfies Record<string, GradientStops>;

/** A text colour with a tinted fill, named `<tone>` and `<tone>Fill`. */
export type Tone = 'brand' | 'alarm' | 'warning' | 'ok' | 'neutral';
