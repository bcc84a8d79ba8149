import { Platform } from 'react-native';

const ZOOM_STEPS = [1, 2, 4];
export const MAX_ZOOM_FACTOR = 6;

// expo-camera takes a fraction of the device's maximum zoom, which it does not report. These are
// typical maximums, so the factor on the button is approximate.
const TYPICAL_IOS_MAX_FACTOR = 100;
const TYPICAL_ANDROID_MAX_FACTOR = 8;

export function getNextZoomStep(factor: number): number {
  return ZOOM_STEPS.find((step) => step > factor) ?? 1;
}

/** Converts `factor` to the `zoom` property, which is exponential on iOS and linear on Android. */
export function toCameraZoom(factor: number): number {
  if (factor === 1) return 0;
  return Platform.OS === 'ios'
    ? Math.log(factor) / Math.log(TYPICAL_IOS_MAX_FACTOR)
    : factor / TYPICAL_ANDROID_MAX_FACTOR;
}
