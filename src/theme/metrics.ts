export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, field: 14, card: 20, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
/** Lists and forms are centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
