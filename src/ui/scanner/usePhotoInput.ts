import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useDependencies } from '@/providers/DependenciesProvider';
import { StorageError } from '@/repositories/storageError';
import { useToast } from '@/ui/components/ToastProvider';

import type { CameraHandle } from './CameraPreview';

interface PhotoInput {
  takePhoto: () => void;
  choosePhoto: () => void;
  isBusy: boolean;
}

/** Passes one photo at a time, from the shutter or the gallery, to `onPhoto`. */
export function usePhotoInput(
  cameraRef: RefObject<CameraHandle | null>,
  onPhoto: (photoUri: string) => Promise<void>,
): PhotoInput {
  const { t } = useTranslation();
  const { photoPicker } = useDependencies();
  const showToast = useToast();
  const { runAction, isRunning } = useExclusiveAction();

  async function processPhoto(
    getPhotoUri: () => Promise<string | null> | undefined,
  ): Promise<void> {
    try {
      const photoUri = await getPhotoUri();
      if (photoUri) await onPhoto(photoUri);
    } catch (error) {
      // A storage failure has its own message, which names the cause.
      if (error instanceof StorageError) throw error;
      showToast({ message: t('scanner.photoFailed'), isError: true });
    }
  }

  return {
    takePhoto: () => runAction(() => processPhoto(() => cameraRef.current?.takePhoto())),
    choosePhoto: () => runAction(() => processPhoto(photoPicker.pickPhoto)),
    isBusy: isRunning,
  };
}
