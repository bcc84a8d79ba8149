import type { Rectangle, Size } from '../geometry';

const FRAME_MARGIN = 40;
const MAX_FRAME_WIDTH = 440;
const CODE_PADDING = 14;
const MIN_CODE_FRAME_SIZE = 72;

/** Returns the aiming frame, centred in the free `area`, with `aspectRatio` if its height fits. */
export function getAimingFrame(area: Rectangle, aspectRatio: number): Rectangle {
  const width = Math.min(area.width - 2 * FRAME_MARGIN, MAX_FRAME_WIDTH);
  const height = Math.min(width / aspectRatio, area.height - FRAME_MARGIN);
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

/** Returns the frame around a detected code, or null if `bounds` is empty or off the screen. */
export function getCodeFrame(bounds: Rectangle, screen: Size): Rectangle | null {
  const isOnScreen =
    bounds.x >= 0 &&
    bounds.y >= 0 &&
    bounds.x + bounds.width <= screen.width &&
    bounds.y + bounds.height <= screen.height;
  if (!isOnScreen || bounds.width + bounds.height === 0) return null;

  // iOS reports a linear code as a line, so the frame has a minimum size.
  const width = Math.max(bounds.width + 2 * CODE_PADDING, MIN_CODE_FRAME_SIZE);
  const height = Math.max(bounds.height + 2 * CODE_PADDING, MIN_CODE_FRAME_SIZE);
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}
