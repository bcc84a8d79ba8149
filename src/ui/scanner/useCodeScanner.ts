import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedCode } from '@/core/codes/codePayload';
import { parseCodePayload } from '@/core/codes/parseCodePayload';
import type { CodeScan } from '@/core/scans/scanSchema';
import { useIsAppVisible } from '@/hooks/useIsAppVisible';
import { useLiveDetection, type CameraHandlers } from '@/hooks/useLiveDetection';
import { useScanCreator } from '@/hooks/useScanCreator';
import { useSettings } from '@/hooks/useSettings';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useToast } from '@/ui/components/ToastProvider';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { openScan } from '@/ui/navigation';

import type { Detection } from './AimingArea';

interface SheetResult {
  scan: CodeScan;
  /** Null for a code from the gallery. */
  detection: Detection | null;
}

interface CodeScanner {
  detectionHandlers: CameraHandlers;
  readPicture: (pictureUri: string) => Promise<void>;
  sheetResult: SheetResult | null;
  closeSheet: () => void;
}

/** Code mode: saves each code, then opens Product Detail or provides the sheet's result. */
export function useCodeScanner(isCodeMode: boolean): CodeScanner {
  const { t } = useTranslation();
  const { haptics, pictureCodeReader, fileStore } = useDependencies();
  const { vibrate, autoOpenUrl } = useSettings();
  const { saveCode } = useScanCreator();
  const { openUrl } = useSystemActions();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const [sheetResult, setSheetResult] = useState<SheetResult | null>(null);
  const [isReadingPicture, setIsReadingPicture] = useState(false);

  function showResult(code: ScannedCode, detection: Detection | null): void {
    if (vibrate) haptics.signalDetection();
    const scan = saveCode(code);
    if (scan.kind === 'product') openScan(scan.id);
    else setSheetResult({ scan, detection });
  }

  const isDetecting = isCodeMode && isFocused && isAppVisible && !isReadingPicture && !sheetResult;
  const detectionHandlers = useLiveDetection(isDetecting, (code, bounds) => {
    showResult(code, { bounds });
    const payload = parseCodePayload(code);
    // An http link always has a warning.
    if (autoOpenUrl && payload.payloadType === 'url' && payload.warnings.length === 0) {
      openUrl(payload.url);
    }
  });

  async function readPicture(pictureUri: string): Promise<void> {
    setIsReadingPicture(true);
    try {
      const code = await pictureCodeReader.readCode(pictureUri);
      if (code === null) showToast({ message: t('scanner.noCodeInPicture'), isError: true });
      else showResult(code, null);
    } finally {
      setIsReadingPicture(false);
      await fileStore.deleteTemporaryFile(pictureUri);
    }
  }

  return { detectionHandlers, readPicture, sheetResult, closeSheet: () => setSheetResult(null) };
}
