import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, del, get, set } from 'idb-keyval';

import { nativeClipboard } from '@/services/device/clipboard';
import type { DeviceServices } from '@/services/device/deviceServices';
import { nativeHaptics } from '@/services/device/haptics';
import type { LinkOpener } from '@/services/device/linkOpener';
import { nativeNetworkMonitor } from '@/services/device/networkMonitor';
import { nativePhotoEditor } from '@/services/device/photoEditor';
import { nativePhotoPicker } from '@/services/device/photoPicker';
import { createPictureCodeReader } from '@/services/device/pictureCodeReader';
import { readNativeRegion } from '@/services/device/region';
import type { SecretStore } from '@/services/device/secretStore';
import type { WifiConnector, WifiJoinOutcome } from '@/services/device/wifiConnector';

import { createBrowserFileStore } from './browserFileStore';
import { BrowserPdfViewer, browserPdfPrinter, printInNewTab } from './browserPdf';

const secretDatabase = createStore('siskin-secrets', 'secrets');

const browserSecretStore: SecretStore = {
  getSecret: async (key) => (await get<string>(key, secretDatabase)) ?? null,
  setSecret: (key, value) => set(key, value, secretDatabase),
  deleteSecret: (key) => del(key, secretDatabase),
};

/** A browser cannot join a network. `sessionStorage.wifiOutcome` selects another outcome. */
const browserWifiConnector: WifiConnector = {
  joinNetwork: async () => (sessionStorage.getItem('wifiOutcome') ?? 'failed') as WifiJoinOutcome,
};

async function describePhoneAction(action: string): Promise<void> {
  window.alert(`On a phone, this opens ${action}.`);
}

const browserLinkOpener: LinkOpener = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openMessageDraft: (phoneNumber) => describePhoneAction(`a message to ${phoneNumber}`),
  openMap: ({ latitude, longitude }) => describePhoneAction(`a map of ${latitude}, ${longitude}`),
  openAppSettings: () => describePhoneAction("Siskin's page in the system settings"),
  openWifiSettings: () => describePhoneAction('the Wi-Fi settings'),
};

/** The phone's own services where they work in a browser, and stand-ins for the others. */
export async function createBrowserDeviceServices(): Promise<DeviceServices> {
  const fileStore = await createBrowserFileStore();
  return {
    clipboard: nativeClipboard,
    createId: randomUUID,
    haptics: nativeHaptics,
    keyValueStore: AsyncStorage,
    networkMonitor: nativeNetworkMonitor,
    photoEditor: nativePhotoEditor,
    photoPicker: nativePhotoPicker,
    pictureCodeReader: createPictureCodeReader(fileStore),
    region: readNativeRegion(),

    dialogs: {
      requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`),
    },
    fileStore,
    // The browser manages its own HTTP cache.
    imageCache: { removeImage: async () => {}, removeAllImages: async () => {} },
    linkOpener: browserLinkOpener,
    pdfPrinter: browserPdfPrinter,
    PdfViewer: BrowserPdfViewer,
    secretStore: browserSecretStore,
    shareSheet: {
      shareText: async (text) => window.alert(`On a phone, this is shared:\n\n${text}`),
      sharePdf: printInNewTab,
    },
    wifiConnector: browserWifiConnector,
  };
}
