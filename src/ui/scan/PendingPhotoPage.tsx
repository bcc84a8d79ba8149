import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoScan } from '@/core/scans/newScan';
import type { RequestState } from '@/hooks/useServiceRequest';
import { LoadingState } from '@/ui/components/LoadingState';
import { Page } from '@/ui/components/Page';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { describeServiceFailure } from '@/ui/failureMessages';
import { openRetake } from '@/ui/navigation';
import { PhotoBanner } from '@/ui/photo/PhotoBanner';

interface PendingPhotoPageProps {
  scan: PhotoScan;
  request: RequestState;
  /** Another way to a result, offered under a failure. */
  failureFallback?: ReactNode;
}

/** A photo that has no result yet. `children` are the skeletons of the result. */
export function PendingPhotoPage({
  scan,
  request,
  failureFallback,
  children,
}: PropsWithChildren<PendingPhotoPageProps>): ReactElement {
  const { t } = useTranslation();
  const failureActions = {
    secondary: { label: t('common.retake'), onPress: () => openRetake(scan) },
    primary: { icon: RotateCw, label: t('common.retry'), onPress: request.retry },
  };

  return (
    <Page actions={request.failure ? failureActions : undefined}>
      <PhotoBanner scan={scan} />
      {request.failure ? (
        <StatusMessage {...describeServiceFailure(t, request.failure, 'photo')}>
          {failureFallback}
        </StatusMessage>
      ) : (
        <LoadingState message={t(`${scan.kind}.loading`)}>{children}</LoadingState>
      )}
    </Page>
  );
}
