import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { overlayColors } from '@/ui/theme';

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.65 },
  { offset: 0.22, opacity: 0 },
  { offset: 0.68, opacity: 0 },
  { offset: 1, opacity: 0.85 },
];

/** Darkens the top and bottom of the preview, so that the controls stay legible. */
export function EdgeGradients(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={overlayColors.black}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
