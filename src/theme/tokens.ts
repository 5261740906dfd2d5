export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 18, xl: 24, xxl: 36 } as const;

export const gutters = { list: 18, group: 16, form: 24 } as const;

export const radii = {
  sm: 6,
  md: 10,
  lg: 14,
  group: 26,
  floating: 28,
  sheet: 38,
  capsule: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  input: 46,
  row: 52,
  tile: 36,
  tabBar: 62,
  addButton: 56,
  dialogMaxWidth: 360,
} as const;

export const iconSizes = { xs: 12, sm: 16, md: 22, lg: 28, xl: 48 } as const;

export const barHeights = { small: 4, regular: 10, large: 28 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  floating: '0 6px 20px rgba(20, 16, 12, 0.16)',
  accentGlow: '0 6px 18px rgba(245, 184, 0, 0.4)',
} as const;
