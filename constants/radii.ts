export const RADII = {
  sheet: 22,
  card: 16,
  control: 12,
  chip: 10,
  badge: 6,
  round: 999,
} as const;
