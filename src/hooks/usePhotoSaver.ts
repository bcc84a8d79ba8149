import type { Rectangle } from '@/core/geometry';
import { createPhotoScan, createScanIdentity, type PhotoScanKind } from '@/core/scans/newScan';
import { createScanFilePath } from '@/core/scans/scanFiles';
import type { Scan, VisualScan } from '@/core/scans/scanSchema';
import { addPage } from '@/core/text/textDocument';
import { applyCrop } from '@/core/visual/visualMatch';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';

import { useSettings } from './useSettings';

/** `photoUri` is a temporary file from the camera or the picker; it is deleted afterwards. */
interface PhotoSaver {
  /** Returns the id of a new, pending scan. */
  savePhotoScan: (kind: PhotoScanKind, photoUri: string) => Promise<string>;
  /** Replaces the scan with a pending one that has the same id. */
  replacePhoto: (scanId: string, kind: PhotoScanKind, photoUri: string) => Promise<void>;
  appendPage: (scanId: string, photoUri: string) => Promise<void>;
  saveCrop: (scan: VisualScan, region: Rectangle) => Promise<void>;
}

export function usePhotoSaver(): PhotoSaver {
  const { scanRepository, fileStore, photoEditor, createId } = useDependencies();
  const { coinCurrency } = useSettings();
  const reportError = useErrorReporter();

  async function importJpeg(scanId: string, sourceUri: string): Promise<string> {
    const path = createScanFilePath(scanId, `${createId()}.jpg`);
    await scanRepository.importScanFile(scanId, { sourceUri, path });
    return path;
  }

  async function importPhoto(scanId: string, photoUri: string): Promise<string> {
    try {
      return await importJpeg(scanId, await photoEditor.downscalePhoto(photoUri));
    } finally {
      fileStore.deleteTemporaryFile(photoUri).catch(reportError);
    }
  }

  function updateScan(scanId: string, update: (scan: Scan) => Scan): void {
    scanRepository.updateScan(scanId, update).catch(reportError);
  }

  return {
    async savePhotoScan(kind, photoUri) {
      const identity = createScanIdentity(createId());
      const imagePath = await importPhoto(identity.id, photoUri);
      const scan = createPhotoScan(identity, { kind, imagePath, currency: coinCurrency });
      scanRepository.createScan(scan).catch(reportError);
      return scan.id;
    },

    async replacePhoto(scanId, kind, photoUri) {
      const imagePath = await importPhoto(scanId, photoUri);
      updateScan(scanId, (scan) => {
        const currency = scan.kind === 'coins' ? scan.currency : coinCurrency;
        const replacement = createPhotoScan(scan, { kind, imagePath, currency });
        return { ...replacement, favourite: scan.favourite };
      });
    },

    async appendPage(scanId, photoUri) {
      const imagePath = await importPhoto(scanId, photoUri);
      updateScan(scanId, (scan) => (scan.kind === 'text' ? addPage(scan, imagePath) : scan));
    },

    async saveCrop({ id, imagePath }, region) {
      if (imagePath === null) return;
      const croppedUri = await photoEditor.cropPhoto(fileStore.resolveUri(imagePath), region);
      const croppedPath = await importJpeg(id, croppedUri);
      updateScan(id, (scan) => (scan.kind === 'visual' ? applyCrop(scan, croppedPath) : scan));
    },
  };
}
