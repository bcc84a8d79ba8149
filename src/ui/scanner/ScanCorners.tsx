import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Rectangle } from '@/core/geometry';
import { cameraPalette, durations, overlayColors } from '@/ui/theme';

const TIMING = { duration: durations.transition };
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

interface CornerProps {
  name: (typeof CORNER_NAMES)[number];
  color: string;
}

function Corner({ name, color }: CornerProps): ReactElement {
  const colorStyle = useAnimatedStyle(() => ({ borderColor: withTiming(color, TIMING) }));
  return (
    <>
      <View style={[styles.corner, styles[name], styles.outline]} />
      <Animated.View style={[styles.corner, styles[name], colorStyle]} />
    </>
  );
}

/** The aiming marks. They move to each new `frame`, and turn yellow on a detection. */
export function ScanCorners({
  frame,
  isDetected,
}: {
  frame: Rectangle;
  isDetected: boolean;
}): ReactElement {
  const frameStyle = useAnimatedStyle(() => ({
    left: withTiming(frame.x, TIMING),
    top: withTiming(frame.y, TIMING),
    width: withTiming(frame.width, TIMING),
    height: withTiming(frame.height, TIMING),
  }));
  const color = isDetected ? cameraPalette.accent : overlayColors.white;

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      {CORNER_NAMES.map((name) => (
        <Corner key={name} name={name} color={color} />
      ))}
    </Animated.View>
  );
}

const STROKE = 4;
const RADIUS = 18;

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  corner: { position: 'absolute', width: 40, height: 40, maxWidth: '40%', maxHeight: '40%' },
  // A dark edge keeps the corners visible on white paper.
  outline: { margin: -1, borderColor: overlayColors.scrim },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE,
    borderRightWidth: STROKE,
    borderTopRightRadius: RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE,
    borderLeftWidth: STROKE,
    borderBottomLeftRadius: RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE,
    borderRightWidth: STROKE,
    borderBottomRightRadius: RADIUS,
  },
});
