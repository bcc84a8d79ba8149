import { Text } from 'react-native';

import type { ScannedCode } from '@/core/codes/codePayload';
import type { Size } from '@/core/geometry';
import type { Confirmation } from '@/services/device/dialogs';
import type { PdfViewerProps } from '@/services/device/pdfViewer';
import type { Region } from '@/services/device/region';
import type { WifiJoinOutcome } from '@/services/device/wifiConnector';

export const PICKED_PHOTO_URI = 'file:///cache/picked.jpg';

const US_REGION: Region = {
  locale: 'en-US',
  languageCode: 'en',
  regionCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: false,
};

let idCount = 0;

function createAsyncMock() {
  return jest.fn(async (..._arguments: unknown[]) => {});
}

/** Every device service but the stores and the network monitor, as mocks that succeed. */
export function createFakeDeviceServices(region: Partial<Region> = {}) {
  const clipboard = {
    content: '',
    copyText: async (text: string) => void (clipboard.content = text),
    readText: async (): Promise<string> => clipboard.content,
  };

  return {
    clipboard,
    createId: () => `id-${(idCount += 1)}`,
    dialogs: { requestConfirmation: jest.fn(async (_confirmation: Confirmation) => true) },
    haptics: { signalDetection: jest.fn(), signalSelection: jest.fn() },
    imageCache: { removeImage: createAsyncMock(), removeAllImages: createAsyncMock() },
    linkOpener: {
      openUrl: createAsyncMock(),
      openMessageDraft: createAsyncMock(),
      openMap: createAsyncMock(),
      openAppSettings: createAsyncMock(),
      openWifiSettings: createAsyncMock(),
    },
    pdfPrinter: {
      readFontBase64: async () => 'Zm9udA==',
      printToFile: jest.fn(async (_html: string, _paperSize: Size) => 'file:///cache/print.pdf'),
    },
    PdfViewer: ({ uri }: PdfViewerProps) => <Text testID="pdf-viewer">{uri}</Text>,
    photoEditor: {
      downscalePhoto: jest.fn(async (uri: string) => `${uri}.downscaled`),
      cropPhoto: jest.fn(async (uri: string, _region: unknown) => `${uri}.cropped`),
    },
    photoPicker: { pickPhoto: jest.fn(async (): Promise<string | null> => PICKED_PHOTO_URI) },
    pictureCodeReader: { readCode: jest.fn(async (): Promise<ScannedCode | null> => null) },
    region: { ...US_REGION, ...region },
    shareSheet: { shareText: createAsyncMock(), sharePdf: createAsyncMock() },
    wifiConnector: { joinNetwork: jest.fn(async (): Promise<WifiJoinOutcome> => 'joined') },
  };
}
