export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { bar: 6, field: 14, card: 20, pill: 28 } as const;

export const MIN_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 600;
