import { render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Alert, Platform, Share } from 'react-native';

import { createNativeDeviceServices } from '../nativeDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-wifi-reborn', () => ({}));
jest.mock('react-native-pdf-renderer', () => jest.requireActual('react-native').View);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', languageCode: 'de', regionCode: 'CH', currencyCode: 'CHF' },
  ],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'print.pdf' })) }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const device = createNativeDeviceServices();

it('reads the region of the first locale', () => {
  expect(device.region).toMatchObject({
    locale: 'de-CH',
    currencyCode: 'CHF',
    uses24HourClock: true,
  });
});

it('copies text', async () => {
  await device.clipboard.copyText('Text');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Text');
});

it('signals a detection as a success', () => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();
  device.haptics.signalDetection();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

it('binds a secret to this device', async () => {
  await device.secretStore.setSecret('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('returns null when the picker is cancelled', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await device.photoPicker.pickPhoto()).toBeNull();
});

it('treats a dismissed dialog as a refusal', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());
  const confirmation = { title: '', message: '', confirmLabel: '', cancelLabel: '' };

  expect(await device.dialogs.requestConfirmation(confirmation)).toBe(false);
});

it("shares text through React Native's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await device.shareSheet.shareText('Text');

  expect(share).toHaveBeenCalledWith({ message: 'Text' });
});

it('shares a PDF with its type', async () => {
  await device.shareSheet.sharePdf('file:///a.pdf');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

it("drafts a message in the platform's URL form", async () => {
  await device.linkOpener.openMessageDraft('123', 'a&b');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? 'sms:123&body=a%26b' : 'sms:123?body=a%26b',
  );
});

it('prints with the paper size and margins', async () => {
  await device.pdfPrinter.printToFile('<p>', { width: 595, height: 842 });

  expect(jest.mocked(Print.printToFileAsync).mock.lastCall?.[0]).toMatchObject({
    width: 595,
    margins: { top: 54 },
  });
});

it('gives the PDF renderer a URL on iOS and a literal path on Android', () => {
  render(<device.PdfViewer uri="file:///Lemon%20cake.pdf" onError={jest.fn()} />);

  expect(screen.root).toHaveProp(
    'source',
    Platform.OS === 'ios' ? 'file:///Lemon%20cake.pdf' : 'file:///Lemon cake.pdf',
  );
});

it('deletes the cached file of an image', async () => {
  const file = new File(Paths.cache, 'image');
  file.write('content');
  jest.mocked(Image.getCachePathAsync).mockResolvedValue(file.uri.replace('file://', ''));
  await device.imageCache.removeImage('https://api.example.com/images/1');

  expect(file.exists).toBe(false);
});

it('prefers a network change to an older initial state', async () => {
  const initialState = Promise.resolve({ isConnected: true });
  jest.mocked(Network.getNetworkStateAsync).mockReturnValue(initialState);
  const listener = jest.fn();
  device.networkMonitor.subscribe(listener);
  jest.mocked(Network.addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  await initialState;

  expect(listener.mock.calls).toEqual([[false]]);
});
