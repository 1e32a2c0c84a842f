// Spacing, corner radii and sizes, in points.
export const GUTTER = 16;
export const GAP = 12;
export const RADII = { control: 12, card: 16, chip: 20, dialog: 20 };
export const CARD_SHADOW = '0px 1px 3px rgba(0, 0, 0, 0.1)';

// Large enough for a gloved thumb.
export const TOUCH_TARGET = 48;

// Below this height, as on a phone in landscape, headers and footers are kept small.
export const SHORT_WINDOW_HEIGHT = 500;

// Keeps lists and forms readable in landscape and on a mirrored TV.
const MAX_CONTENT_WIDTH = 760;

// Content container style for the one scroll view or list of a screen.
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  padding: GUTTER,
};
