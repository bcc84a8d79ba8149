import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { LocalPhoto } from './LocalPhoto';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** A full-screen photo that zooms on a pinch or a double tap, and pans on a drag. */
export function ZoomablePhoto({ imagePath }: { imagePath: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the edges of the scaled photo outside the screen. */
  function limitOffset(offset: number, screenLength: number): number {
    'worklet';
    const maxOffset = ((scale.get() - 1) * screenLength) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming((width / 2 - x) * (targetScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (targetScale - 1)));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width) },
      { translateY: limitOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <LocalPhoto imagePath={imagePath} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
