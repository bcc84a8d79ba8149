import { useWindowDimensions } from 'react-native';

/** The screen width, measured at the default text size, that a row of several parts needs. */
const MIN_ROW_LAYOUT_WIDTH = 300;

/** True when the text is so large for the screen that the parts of a row go under each other. */
export function useIsStackedLayout(minRowWidth: number = MIN_ROW_LAYOUT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRowWidth;
}
