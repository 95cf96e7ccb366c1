export const GUTTER = 16;
export const MIN_TARGET_SIZE = 48;
/** Upper bound of the font scale for text inside a control of fixed size. */
export const FIXED_LAYOUT_FONT_SCALE = 1.25;

export const radii = { badge: 6, field: 10, card: 14, sheet: 22, round: 999 } as const;
