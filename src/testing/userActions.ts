import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { createCameraEvent } from './fakeCamera';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

export async function press(name: Name, role: 'button' | 'radio' | 'tab' | 'link' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function goBack() {
  act(() => router.back());
  await advanceTime();
}

/** Sends one camera frame that shows the code. */
export async function detectCode(raw: string, symbology = 'qr') {
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', createCameraEvent(symbology, raw));
  await advanceTime();
}

/** A linear barcode needs two equal frames. */
export async function scanBarcode(digits: string, symbology = 'ean13') {
  await detectCode(digits, symbology);
  await detectCode(digits, symbology);
}

export async function takePhoto(mode: 'Product photo' | 'Text' | 'Coins') {
  await press(mode, 'tab');
  await press('Take photo');
}

/** Reports the photo on screen as loaded, which a test renderer never does. */
export async function loadPhoto() {
  const source = { width: 1200, height: 1600 };
  fireEvent(screen.getByLabelText('Your photo'), 'load', { nativeEvent: { source } });
  await advanceTime();
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => calls.forEach(([eventName, listener]) => eventName === 'change' && listener(appState)));
  await advanceTime();
}

/** Returns a promise that the test settles, to hold a response back. */
export function createDeferred<Value>() {
  let resolvePromise: (value: Value) => void = () => {};
  const promise = new Promise<Value>((resolve) => (resolvePromise = resolve));
  return {
    promise,
    async resolve(value: Value) {
      resolvePromise(value);
      await advanceTime();
    },
  };
}
