import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useDependencies } from '@/providers/DependenciesProvider';
import type { ButtonProps } from '@/ui/components/Button';
import { useToast } from '@/ui/components/ToastProvider';
import { goBack } from '@/ui/navigation';

/** Changes are stored as they are made. Save closes the screen once they are all durable. */
export function useSaveButton(scanId: string): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scanRepository } = useDependencies();
  const showToast = useToast();
  const { runAction } = useExclusiveAction();

  async function saveAndClose(): Promise<void> {
    await scanRepository.flushScan(scanId);
    showToast({ message: t('common.saved') });
    if (navigation.isFocused()) goBack();
  }

  return { label: t('common.save'), onPress: () => runAction(saveAndClose) };
}
