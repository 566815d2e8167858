export const LIGHT_PALETTE = {
  screenBackground: '#F4EFE3',
  headerBackground: '#ECDDBF',
  cardBackground: '#FFFFFF',
  controlBackground: '#EEE6D2',
  tabBarBackground: '#FFFDF7',
  overlay: '#2D241899',
  outline: '#E5DCC4',
  neutralBase: '#D9CDAE',
  foreground: '#2D2418',
  foregroundSecondary: '#6E5F47',

  accent: '#C58B1B',
  accentBase: '#96660A',
  onAccent: '#3A2400',
  accentForeground: '#875700',
  accentContainer: '#F6ECDA',
  accentOutline: '#E3C78F',

  success: '#2F7466',
  successBase: '#1F5248',
  successContainer: '#E4EFED',
  successOutline: '#BCD8D2',
  error: '#A94B4B',
  errorBase: '#7D3232',
  errorContainer: '#F8E7E7',
  /** On a `success` or `error` fill. */
  onStatus: '#FFFFFF',

  // The featured card is deep green in both themes.
  featureStart: '#2B6E60',
  featureEnd: '#1D4D44',
  onFeature: '#FFFFFF',
  featureLabel: '#FFE9B0',
  featureAccent: '#FFD166',
  featureAccentBase: '#C08F21',
  switchThumb: '#FFFFFF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  screenBackground: '#0E0D10',
  headerBackground: '#382F1E',
  cardBackground: '#1A1A24',
  controlBackground: '#24232D',
  tabBarBackground: '#14121C',
  overlay: '#000000B3',
  outline: '#31313A',
  neutralBase: '#2A2935',
  foreground: '#FFFFFF',
  foregroundSecondary: '#AFAFB2',

  accent: '#FFD166',
  accentBase: '#C08F21',
  accentForeground: '#FFD166',
  accentContainer: '#3F372F',
  accentOutline: '#8A7442',

  success: '#4CAF9A',
  successBase: '#2F7466',
  successContainer: '#1C302F',
  successOutline: '#2A544C',
  error: '#E57373',
  errorBase: '#A94B4B',
  errorContainer: '#352024',
  onStatus: '#0E0D10',
};
