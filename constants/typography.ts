/** One family per weight: Android ignores `fontWeight` for a font loaded at runtime. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semiBold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('@/assets/fonts/Pretendard-Bold.otf'),
};

export const TEXT_VARIANTS = {
  figure: { fontSize: 26, lineHeight: 32, weight: 'bold', color: 'textStrong' },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', color: 'textStrong' },
  section: { fontSize: 17, lineHeight: 24, weight: 'bold', color: 'textStrong' },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 'bold', color: 'textStrong' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', color: 'textBody' },
  rowText: { fontSize: 14, lineHeight: 20, weight: 'regular', color: 'textBody' },
  small: { fontSize: 13, lineHeight: 19, weight: 'regular', color: 'textSecondary' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular', color: 'textSecondary' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Upper bounds on the system text scale. `control` is for text in a container that cannot grow. */
export const MAX_FONT_SCALES = { content: 2, control: 1.3 } as const;
