export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, medium: 16, button: 18, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  screenMargin: 16,
  maximumContentWidth: 560,
  touchTarget: 48,
  buttonHeight: 56,
  iconSmall: 18,
  icon: 24,
} as const;

export const shadows = { raised: "0px 6px 18px rgba(0, 0, 0, 0.22)" } as const;
