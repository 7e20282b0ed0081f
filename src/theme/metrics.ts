export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { small: 12, card: 16, hero: 24, pill: 999 } as const;
export const BUTTON_HEIGHT = 54;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
export const MOTION_DURATION_MS = 220;
