/** `large` is the margin at the screen edge. */
export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24, huge: 32 };

export const radii = { small: 8, field: 14, card: 20, sheet: 32, round: 999 };

export const sizes = {
  touchTarget: 44,
  rowAvatar: 40,
  button: 52,
  recordButton: 72,
  tabBar: 62,
  maxContentWidth: 640,
};

export const TRANSITION_DURATION_MS = 200;

export const DISABLED_OPACITY = 0.45;

export const shadows = {
  selected: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 2px 12px rgba(0, 0, 0, 0.12)',
  toast: '0 4px 16px rgba(0, 0, 0, 0.24)',
};

/** Fills a phone's width, and centres the content on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
