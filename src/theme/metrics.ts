export const SCREEN_MARGIN = 18;
export const GAP = 12;
export const RADIUS = { option: 14, button: 16, card: 20, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;
/** How far a raised control's base shows below its top layer. */
export const BASE_DEPTH = 4;
/** On a tablet, content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_OPACITY = 0.6;

export const ROUND_BUTTON_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
} as const;

export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;
