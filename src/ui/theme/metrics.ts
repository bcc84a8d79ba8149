export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 4, control: 8, panel: 12, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  listRow: 68,
  thumbnail: 48,
  maxContentWidth: 640,
} as const;

export const durations = {
  shutterFlash: 120,
  loadingDelay: 180,
  transition: 250,
  count: 250,
  toast: 2500,
  errorToast: 6000,
} as const;

/** Controls over the camera cannot scroll, so their text grows by at most this factor. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;
