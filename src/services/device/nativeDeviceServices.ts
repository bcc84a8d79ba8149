import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { nativeClipboard } from './clipboard';
import type { DeviceServices } from './deviceServices';
import { nativeDialogs } from './dialogs';
import { nativeHaptics } from './haptics';
import { nativeImageCache } from './imageCache';
import { nativeLinkOpener } from './linkOpener';
import { nativeFileStore } from './nativeFileStore';
import { nativeSecretStore } from './nativeSecretStore';
import { nativeNetworkMonitor } from './networkMonitor';
import { nativePdfPrinter } from './pdfPrinter';
import { NativePdfViewer } from './pdfViewer';
import { nativePhotoEditor } from './photoEditor';
import { nativePhotoPicker } from './photoPicker';
import { createPictureCodeReader } from './pictureCodeReader';
import { readNativeRegion } from './region';
import { nativeShareSheet } from './shareSheet';
import { nativeWifiConnector } from './wifiConnector';

export function createNativeDeviceServices(): DeviceServices {
  return {
    clipboard: nativeClipboard,
    createId: randomUUID,
    dialogs: nativeDialogs,
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    imageCache: nativeImageCache,
    keyValueStore: AsyncStorage,
    linkOpener: nativeLinkOpener,
    networkMonitor: nativeNetworkMonitor,
    pdfPrinter: nativePdfPrinter,
    PdfViewer: NativePdfViewer,
    photoEditor: nativePhotoEditor,
    photoPicker: nativePhotoPicker,
    pictureCodeReader: createPictureCodeReader(nativeFileStore),
    region: readNativeRegion(),
    secretStore: nativeSecretStore,
    shareSheet: nativeShareSheet,
    wifiConnector: nativeWifiConnector,
  };
}
