import type { TextStyle } from 'react-native';

export const lightColors = {
  primary: '#0D3150',
  onPrimary: '#FFFFFF',
  primaryText: '#0D3150',
  primaryFill: '#E7F5FC',
  accentFill: '#25D366',
  accentText: '#06251A',
  page: '#FFFFFF',
  card: '#FFFFFF',
  text: '#1F2C34',
  muted: '#56666F',
  border: '#D9E1E5',
  controlBorder: '#8696A0',
  neutralFill: '#E8EDEF',
  neutralText: '#3B4A54',
  successFill: '#DDF8EA',
  successText: '#065F46',
  warningFill: '#FEF0CB',
  warningText: '#92400E',
  dangerFill: '#FDE8E8',
  dangerText: '#991B1B',
  infoFill: '#E3EEFF',
  infoText: '#1E40AF',
  // Solid colours for bars, borders and markers; never for text.
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#DC2626',
  info: '#2563EB',
  flaggedCard: '#FFFBEB',
  receiptCard: '#FFFDF7',
  pressed: 'rgba(134, 150, 160, 0.28)',
  scrim: 'rgba(6, 17, 31, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: '#326EA9',
  primaryText: '#93C5FD',
  primaryFill: '#0D3150',
  page: '#06111F',
  card: '#0D1B2B',
  text: '#F8FAFC',
  muted: '#A5B8CB',
  border: '#1F344A',
  neutralFill: '#1F344A',
  neutralText: '#C2D1E0',
  successFill: '#064E3B',
  successText: '#A7F3D0',
  warningFill: '#78350F',
  warningText: '#FDE68A',
  dangerFill: '#7F1D1D',
  dangerText: '#FECACA',
  infoFill: '#1E3A8A',
  infoText: '#BFDBFE',
  flaggedCard: '#2A1E0E',
  receiptCard: '#0D1B2B',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The palette inside a navy panel, which looks the same in both themes. */
export const heroColors: Colors = {
  ...darkColors,
  page: '#0D3150',
  card: '#0D3150',
  text: '#FFFFFF',
  primaryText: '#FFFFFF',
  muted: '#C7D5E2',
  border: '#35546E',
};

/** A tone names a pair of colours: `${tone}Fill` behind `${tone}Text`. */
export const TONES = [
  'primary',
  'accent',
  'neutral',
  'success',
  'warning',
  'danger',
  'info',
] as const;
export type Tone = (typeof TONES)[number];

/** Signatures are dark ink on white in both themes, as they appear on a printed record. */
export const signatureColors = { ink: '#0D3150', paper: '#FFFFFF' };

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
};
export type Spacing = keyof typeof spacing;

export const radius = { control: 5, sheet: 12, pill: 999 };
export const borderWidths = { regular: 1, strong: 2, marker: 3 };

export const sizes = {
  touchTarget: 48,
  mainAction: 56,
  numberField: 64,
  answerButton: 88,
  tile: 40,
  thumbnail: 72,
  emblem: 88,
  progressBar: 6,
};

export const iconSizes = { sm: 14, md: 20, lg: 24, xl: 44 };

export const textStyles = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '800', fontVariant: ['tabular-nums'] },
  wordmark: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: 0.6 },
  number: { fontSize: 30, fontWeight: '800', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 28, lineHeight: 35, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  item: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  bodyLarge: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
