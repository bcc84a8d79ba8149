import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoSaver } from '@/hooks/usePhotoSaver';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { goBack, replaceWithScan, type CaptureIntent } from '@/ui/navigation';

import { CameraLayout } from './CameraLayout';

/** The camera for one photo that a result screen asked for. Cancelling changes nothing. */
export function CaptureScreen({ intent }: { intent: CaptureIntent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savePhotoScan, replacePhoto, appendPage } = usePhotoSaver();

  // The user can leave while a photo is being stored, and must not be navigated a second time.
  async function handlePhoto(photoUri: string): Promise<void> {
    if (intent.purpose === 'create') {
      const scanId = await savePhotoScan(intent.kind, photoUri);
      if (navigation.isFocused()) replaceWithScan(scanId);
      return;
    }
    if (intent.purpose === 'retake') await replacePhoto(intent.scanId, intent.kind, photoUri);
    else await appendPage(intent.scanId, photoUri);
    if (navigation.isFocused()) goBack();
  }

  return (
    <CameraLayout
      mode={intent.kind}
      onPhoto={handlePhoto}
      leadingButton={<OverlayButton icon={X} label={t('common.cancel')} onPress={goBack} />}
    />
  );
}
