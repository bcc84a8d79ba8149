import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  signalDetection(): void;
  signalSelection(): void;
}

/** A phone without a vibration motor, or in power-saving mode, is not an error. */
function ignoreFailure(): void {}

export const nativeHaptics: Haptics = {
  signalDetection() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
  signalSelection() {
    selectionAsync().catch(ignoreFailure);
  },
};
