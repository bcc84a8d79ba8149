import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';

import type { CacheStatus } from './useCacheStatus';

/** Above the content, when it is stale. */
export function StaleBanner({ status }: { status: CacheStatus | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!status?.isStale) return null;
  return (
    <Notice
      icon={CloudOff}
      message={status.text}
      action={{ label: t('common.retry'), isBusy: status.isRefreshing, onPress: status.refresh }}
    />
  );
}

/** Below the content, when it is fresh. */
export function UpdateCaption({ status }: { status: CacheStatus | null }): ReactElement | null {
  if (status === null || status.isStale) return null;
  return (
    <Typography variant="caption" color="textSecondary">
      {status.text}
    </Typography>
  );
}
