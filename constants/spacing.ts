export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,

  gutter: 16,
  sectionGap: 24,
  cardGap: 8,
  rowPadding: 14,
  inlineGap: 6,
} as const;
