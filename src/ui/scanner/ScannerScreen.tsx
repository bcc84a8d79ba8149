import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import History from 'lucide-react-native/icons/history';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePhotoSaver } from '@/hooks/usePhotoSaver';
import { useScanCreator } from '@/hooks/useScanCreator';
import { CodeSheet } from '@/ui/code/CodeSheet';
import type { ButtonProps } from '@/ui/components/Button';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { openScan, openScreen } from '@/ui/navigation';

import { CameraLayout } from './CameraLayout';
import { ModeSwitcher } from './ModeSwitcher';
import type { ScanMode } from './scanModes';
import { useCodeScanner } from './useCodeScanner';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<ScanMode>('code');
  const { detectionHandlers, readPicture, sheetResult, closeSheet } = useCodeScanner(
    mode === 'code',
  );
  const { savePhotoScan } = usePhotoSaver();
  const { saveText } = useScanCreator();
  const { readClipboard } = useSystemActions();
  const { runAction } = useExclusiveAction();

  async function handlePhoto(photoUri: string): Promise<void> {
    if (mode === 'code') await readPicture(photoUri);
    else openScan(await savePhotoScan(mode, photoUri));
  }

  async function openClipboardText(): Promise<void> {
    const text = await readClipboard();
    if (text !== null) openScan(saveText(text).id);
  }

  const manualEntries: Partial<Record<ScanMode, ButtonProps>> = {
    code: {
      icon: Keyboard,
      label: t('scanner.typing.title'),
      onPress: () => openScreen('/type-barcode'),
    },
    text: {
      icon: ClipboardPaste,
      label: t('scanner.pasteText'),
      onPress: () => runAction(openClipboardText),
    },
  };

  return (
    <>
      <CameraLayout
        mode={mode}
        onPhoto={handlePhoto}
        leadingButton={
          <OverlayButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => openScreen('/settings')}
          />
        }
        trailingButton={
          <OverlayButton
            icon={History}
            label={t('history.title')}
            onPress={() => openScreen('/history')}
          />
        }
        footer={<ModeSwitcher selectedMode={mode} onSelect={setMode} />}
        manualEntry={manualEntries[mode]}
        detectionHandlers={mode === 'code' ? detectionHandlers : undefined}
        detection={sheetResult?.detection}
      />
      {sheetResult && (
        <CodeSheet
          key={sheetResult.scan.id}
          scanId={sheetResult.scan.id}
          onClose={closeSheet}
          isOverCamera
        />
      )}
    </>
  );
}
