import { createPermissionHook, PermissionStatus } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { useImperativeHandle, type Ref } from 'react';
import { Platform, View } from 'react-native';

export const CAPTURED_PHOTO_URI = 'file:///cache/camera.jpg';

/** The system's state, which a test can change at any time. */
export const cameraPermission = { status: PermissionStatus.GRANTED };

async function getPermission() {
  const { status } = cameraPermission;
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' as const };
}

function CameraView({ ref, ...props }: CameraViewProps & { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: CAPTURED_PHOTO_URI }) }));
  return <View testID="camera" {...props} />;
}

export const expoCameraMock = {
  CameraView,
  scanFromURLAsync: jest.fn(),
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod() {
      cameraPermission.status = PermissionStatus.GRANTED;
      return getPermission();
    },
  }),
};

/** Returns the event that expo-camera sends for a live detection on the current platform. */
export function createCameraEvent(symbology: string, raw: string) {
  const bounds = { origin: { x: 80, y: 300 }, size: { width: 200, height: 200 } };
  if (Platform.OS === 'ios') {
    return {
      type: symbology === 'upc_a' ? 'ean13' : symbology,
      data: raw,
      bounds,
      cornerPoints: [],
    };
  }
  // ML Kit's `data` is display text, which drops the structure of a Wi-Fi code.
  const data = raw.startsWith('WIFI:') ? raw.replace(/WIFI:|\w:|;/g, ' ').trim() : raw;
  return { type: symbology, data, raw, bounds, cornerPoints: [], extra: {} };
}
