import type { ComponentType } from 'react';

import type { KeyValueStore } from '@/repositories/keyValueStore';

import type { Clipboard } from './clipboard';
import type { Dialogs } from './dialogs';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { ImageCache } from './imageCache';
import type { LinkOpener } from './linkOpener';
import type { NetworkMonitor } from './networkMonitor';
import type { PdfPrinter } from './pdfPrinter';
import type { PdfViewerProps } from './pdfViewer';
import type { PhotoEditor } from './photoEditor';
import type { PhotoPicker } from './photoPicker';
import type { PictureCodeReader } from './pictureCodeReader';
import type { Region } from './region';
import type { SecretStore } from './secretStore';
import type { ShareSheet } from './shareSheet';
import type { WifiConnector } from './wifiConnector';

export interface DeviceServices {
  clipboard: Clipboard;
  createId: () => string;
  dialogs: Dialogs;
  fileStore: FileStore;
  haptics: Haptics;
  imageCache: ImageCache;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  pdfPrinter: PdfPrinter;
  PdfViewer: ComponentType<PdfViewerProps>;
  photoEditor: PhotoEditor;
  photoPicker: PhotoPicker;
  pictureCodeReader: PictureCodeReader;
  region: Region;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  wifiConnector: WifiConnector;
}
