export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADII = { control: 12, card: 16, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const CARD_SHADOW = '0 2px 6px rgba(15, 23, 42, 0.05)';

/** Centers content in a readable column on wide screens. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
