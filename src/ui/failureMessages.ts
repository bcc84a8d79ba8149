import type { TFunction } from 'i18next';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { StorageError } from '@/repositories/storageError';
import type { ServiceFailure } from '@/services/serviceError';

import type { StatusContent } from './components/StatusMessage';

export type RequestKind = 'photo' | 'lookup' | 'translation' | 'languages';

export function describeServiceFailure(
  t: TFunction,
  failure: ServiceFailure,
  requestKind: RequestKind,
): StatusContent {
  switch (failure) {
    case 'offline':
      return {
        icon: WifiOff,
        title: t(requestKind === 'lookup' ? 'failures.offlineLookup' : 'failures.needsConnection'),
        message: t(`failures.advice.${requestKind}.offline`),
      };
    case 'timeout':
      return {
        icon: TimerOff,
        title: t('failures.timeout'),
        message: t(`failures.advice.${requestKind}.timeout`),
      };
    case 'unavailable':
      return {
        icon: CloudOff,
        title: t('failures.unavailable'),
        message: t(`failures.advice.${requestKind}.unavailable`),
      };
    case 'unsupported-language':
      return {
        icon: Languages,
        title: t('translation.unsupportedTitle'),
        message: t('translation.unsupportedMessage'),
      };
    case 'undetected-language':
      return {
        icon: Languages,
        title: t('translation.undetectedTitle'),
        message: t('translation.undetectedMessage'),
      };
  }
}

export function describeDeviceFailure(t: TFunction, error: unknown): string {
  if (!(error instanceof StorageError)) return t('failures.actionFailed');
  return t(error.reason === 'disk-full' ? 'failures.diskFull' : 'failures.writeFailed');
}
