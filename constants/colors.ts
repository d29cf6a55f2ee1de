const LIGHT_COLORS = {
  page: '#F7F8FA',
  card: '#FFFFFF',
  inset: '#F2F4F6',
  border: '#E5E8EB',
  scrim: 'rgba(9, 10, 15, 0.56)',
  shadow: 'rgba(25, 31, 40, 0.14)',

  textStrong: '#191F28',
  textBody: '#333D4B',
  textSecondary: '#5F6B7A',

  accent: '#1B64DA',
  accentTint: '#EAF3FF',
  kc: '#0B6E63',
  kcTint: '#E0F7F3',
  success: '#15753F',
  successTint: '#E7F7EE',
  warning: '#8F5B00',
  warningTint: '#FFF7E6',
  danger: '#C9252F',
  dangerTint: '#FFF0F1',

  accentFill: '#1B64DA',
  dangerFill: '#C9252F',
  toastFill: '#333D4B',
  onFill: '#FFFFFF',
  toastAction: '#9EC5FF',

  chartRra: '#3182F6',
  chartKc: '#2CC5B4',
  chartOther: '#B0B8C1',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#090A0F',
  card: '#1A1D28',
  inset: '#262A37',
  border: '#2A2E3A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',

  textStrong: '#F2F4F6',
  textBody: '#D1D6DB',
  textSecondary: '#9AA4AF',

  accent: '#6AA8FF',
  accentTint: '#112A4D',
  kc: '#5EDCCD',
  kcTint: '#0E3532',
  success: '#5BD48E',
  successTint: '#10301F',
  warning: '#FFB020',
  warningTint: '#33250D',
  danger: '#FF6B7A',
  dangerTint: '#34181D',

  chartRra: '#4C94FF',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each tone pairs a text colour with the tint that it is legible on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  kc: { foreground: 'kc', background: 'kcTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Donut slices in rank order, the same in both schemes. "Other" uses `chartOther`. */
export const SLICE_COLORS = [
  '#3182F6',
  '#2CC5B4',
  '#8E6BE8',
  '#F5A623',
  '#F0719A',
  '#30A46C',
  '#00A2C7',
  '#BD4C00',
  '#3E63DD',
  '#A3B81F',
  '#E5484D',
  '#7A5C3E',
] as const;
