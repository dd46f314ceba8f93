export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { message: 14, button: 16, largeButton: 18, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

/** Screens shorter than this use the tight variant of a layout. */
export const COMPACT_HEIGHT = 720;
