import type { ViewStyle } from 'react-native';

import { sizes } from './metrics';

/** Fills a phone's width, and is centred on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} satisfies ViewStyle;
