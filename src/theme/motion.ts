/** Reanimated configurations. Reanimated skips them when the system asks for reduced motion. */
export const motion = {
  fade: { duration: 200 },
  progress: { duration: 400 },
  pulse: { duration: 900 },
  sheetSpring: { damping: 26, stiffness: 240, mass: 1, overshootClamping: true },
} as const;
