import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextScan } from '@/core/scans/scanSchema';
import { hasEditableText } from '@/core/text/textDocument';
import { useOcrRequest } from '@/hooks/usePhotoRequests';
import { Page } from '@/ui/components/Page';
import { Panel } from '@/ui/components/Panel';
import { SkeletonLines } from '@/ui/components/Skeleton';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { openRetake } from '@/ui/navigation';
import { PhotoBanner } from '@/ui/photo/PhotoBanner';
import { PendingPhotoPage } from '@/ui/scan/PendingPhotoPage';
import { ResultHeader } from '@/ui/scan/ResultHeader';

import { DocumentPage } from './DocumentPage';

function TextPage({ scan }: { scan: TextScan }): ReactElement {
  const { t } = useTranslation();
  const request = useOcrRequest(scan);

  if (hasEditableText(scan)) return <DocumentPage scan={scan} pageRequest={request} />;
  if (scan.status === 'pending') {
    return (
      <PendingPhotoPage scan={scan} request={request}>
        <Panel>
          <SkeletonLines />
        </Panel>
      </PendingPhotoPage>
    );
  }
  return (
    <Page
      actions={{
        primary: { icon: Camera, label: t('common.retake'), onPress: () => openRetake(scan) },
      }}
    >
      <PhotoBanner scan={scan} />
      <StatusMessage
        icon={ScanText}
        title={t('text.emptyTitle')}
        message={t('text.emptyMessage')}
      />
    </Page>
  );
}

export function TextScreen({ scan }: { scan: TextScan }): ReactElement {
  const { t } = useTranslation();
  const sharedText = [scan.text, scan.translation?.translated].filter(Boolean).join('\n\n');
  return (
    <>
      <ResultHeader title={t('text.title')} scanId={scan.id} sharedText={sharedText} />
      <TextPage scan={scan} />
    </>
  );
}
