const lightColors = {
  page: '#F3F4F8',
  surface: '#FFFFFF',
  text: '#12171F',
  secondary: '#5C6472',
  divider: '#E3E5EC',
  outline: '#858C99',
  fill: '#0A5FD6',
  onFill: '#FFFFFF',
  onFillSecondary: '#E1ECFD',
  fillTrack: '#07459C',
  dangerFill: '#C4281C',
  neutral: '#5C6472',
  neutralContainer: '#EEF0F5',
  primary: '#0A5FD6',
  primaryContainer: '#E8F0FE',
  primaryMuted: '#C5D9F9',
  success: '#0E7442',
  successContainer: '#E3F5EA',
  warning: '#8F5300',
  warningContainer: '#FFF1D9',
  danger: '#C4281C',
  dangerContainer: '#FDEAE8',
  star: '#E39A00',
  inverseSurface: '#1A1D24',
  onInverseSurface: '#EEF0F5',
  scrim: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#0C0E12',
  surface: '#1A1D24',
  text: '#EEF0F5',
  secondary: '#9CA4B3',
  divider: '#2C303A',
  outline: '#6F7787',
  fill: '#1C6BE0',
  onFill: '#FFFFFF',
  onFillSecondary: '#F2F7FF',
  fillTrack: '#124A9E',
  dangerFill: '#C4281C',
  neutral: '#9CA4B3',
  neutralContainer: '#262A33',
  primary: '#6FAEFF',
  primaryContainer: '#142A4A',
  primaryMuted: '#24487D',
  success: '#52D38D',
  successContainer: '#12301F',
  warning: '#FFBE55',
  warningContainer: '#3A2A0C',
  danger: '#FF8A80',
  dangerContainer: '#3F1A17',
  star: '#FFBE55',
  inverseSurface: '#EEF0F5',
  onInverseSurface: '#12171F',
  scrim: '#000000',
};

export const COLOR_SCHEMES = { light: lightColors, dark: darkColors };

/** A tone names a text colour and its tinted background, `${tone}Container`. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const FONTS = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
};

export type FontWeight = keyof typeof FONTS;

// Tighter line heights clip Arabic dots and hamzas.
export const TYPOGRAPHY = {
  timer: { fontSize: 42, lineHeight: 60, fontFamily: FONTS.semibold },
  display: { fontSize: 34, lineHeight: 50, fontFamily: FONTS.semibold },
  largeTitle: { fontSize: 28, lineHeight: 44, fontFamily: FONTS.semibold },
  title: { fontSize: 20, lineHeight: 32, fontFamily: FONTS.semibold },
  heading: { fontSize: 17, lineHeight: 28, fontFamily: FONTS.semibold },
  body: { fontSize: 16, lineHeight: 26, fontFamily: FONTS.regular },
  detail: { fontSize: 14, lineHeight: 23, fontFamily: FONTS.regular },
  caption: { fontSize: 13, lineHeight: 20, fontFamily: FONTS.regular },
  label: { fontSize: 12, lineHeight: 20, fontFamily: FONTS.semibold },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Limits on the phone's font scale. `compact` is for text in a control that cannot grow wider. */
export const MAX_FONT_SCALES = { text: 2, compact: 1.3 };

/** Scaled text stops growing at this size, so that an amount or a timer fits a 320-point screen. */
export const MAX_FONT_SIZE = 44;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export type Spacing = keyof typeof SPACING;

export const RADIUS = { tag: 8, input: 12, button: 14, card: 16, sheet: 20, chip: 28, full: 999 };

export const SIZES = {
  border: 1,
  selectedBorder: 2,
  touchTarget: 44,
  button: 52,
  input: 52,
  textArea: 132,
  row: 56,
  header: 56,
  tabBar: 64,
  tile: 40,
  stateIcon: 72,
  stateAction: 144,
  brandMark: 108,
  progressBar: 8,
  chart: 96,
  qrCode: 200,
  profileBanner: 84,
};

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32 };

export const AVATAR_SIZES = { xs: 24, sm: 36, md: 48, lg: 80 };

export const OPACITY = { pressed: 0.6, disabled: 0.45, scrim: 0.55 };
