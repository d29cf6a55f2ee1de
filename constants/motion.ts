export const DURATIONS_MS = {
  pressDelay: 60,
  transition: 240,
  chart: 400,
  skeletonPulse: 900,
  toast: 3000,
  toastWithAction: 6000,
} as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4, skeletonPulse: 0.5 } as const;
