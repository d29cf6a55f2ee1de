export const SIZES = {
  border: 1,
  indicator: 2,
  bar: 4,
  dot: 8,
  logo: 28,
  chip: 36,
  touchTarget: 44,
  control: 48,
  button: 52,
  header: 56,
  tabBar: 64,
  swipeAction: 80,
  textArea: 80,
  maxContentWidth: 720,
} as const;

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 } as const;

export type IconSize = keyof typeof ICON_SIZES;

export const AVATAR_SIZES = { md: 42, lg: 52, xl: 76 } as const;

export type AvatarSize = keyof typeof AVATAR_SIZES;
