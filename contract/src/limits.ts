/** The app downscales a photo to this long edge, in pixels, before it uploads it. */
export const UPLOAD_LONG_EDGE_PIXELS = 2048;

/** Recognised text is cut at this many UTF-16 code units. */
export const MAX_TEXT_LENGTH = 50_000;

/** The app splits longer text into several translation requests. */
export const MAX_TRANSLATION_LENGTH = 5_000;

export const MAX_LABEL_LENGTH = 200;

/** Below this confidence, visual search has not identified the item. */
export const MIN_VISUAL_CONFIDENCE = 0.4;

export const MAX_VISUAL_ALTERNATIVES = 3;

export const CLIENT_TIMEOUT_MS = 15_000;

/** Shorter than `CLIENT_TIMEOUT_MS`, so that the client receives the server's 504. */
export const SERVER_DEADLINE_MS = 12_000;
