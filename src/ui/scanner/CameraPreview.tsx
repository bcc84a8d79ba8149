import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { clamp } from '@/core/geometry';
import type { CameraHandlers } from '@/hooks/useLiveDetection';
import { BARCODE_TYPES } from '@/services/device/pictureCodeReader';
import { durations, overlayColors } from '@/ui/theme';

import { MAX_ZOOM_FACTOR, toCameraZoom } from './cameraZoom';
import { EdgeGradients } from './EdgeGradients';

const BARCODE_SETTINGS = { barcodeTypes: BARCODE_TYPES };
const STILL_QUALITY = 0.9;

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  takePhoto: () => Promise<string>;
}

interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** Present in Code mode only. */
  detectionHandlers: CameraHandlers | undefined;
  isTorchOn: boolean;
  zoomFactor: number;
  onZoomChange: (update: (factor: number) => number) => void;
  onFailure: () => void;
}

/** The camera runs for as long as this component is mounted. */
export function CameraPreview({
  ref,
  detectionHandlers,
  isTorchOn,
  zoomFactor,
  onZoomChange,
  onFailure,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) throw new Error('takePhoto requires a mounted camera.');
      const timing = { duration: durations.shutterFlash / 2 };
      flashOpacity.set(withSequence(withTiming(0.8, timing), withTiming(0, timing)));
      return (await cameraRef.current.takePictureAsync({ quality: STILL_QUALITY })).uri;
    },
  }));

  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      onZoomChange((factor) => clamp(factor * scaleChange, 1, MAX_ZOOM_FACTOR));
    });

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          animateShutter={false}
          barcodeScannerSettings={BARCODE_SETTINGS}
          enableTorch={isTorchOn}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
          zoom={toCameraZoom(zoomFactor)}
          {...detectionHandlers}
        />
        <EdgeGradients />
        <Animated.View style={[styles.flash, flashStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: overlayColors.white,
  },
});
