import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextScan } from '@/core/scans/scanSchema';
import { removePage } from '@/core/text/textDocument';
import { useScanUpdater } from '@/hooks/useScan';
import type { RequestState } from '@/hooks/useServiceRequest';
import { FailureNotice } from '@/ui/components/FailureNotice';
import { ProgressLine } from '@/ui/components/LoadingState';
import { Notice } from '@/ui/components/Notice';

/** The state of a page that was added to the document and has not given any text. */
export function AddedPageStatus({
  scan,
  request,
}: {
  scan: TextScan;
  request: RequestState;
}): ReactElement | null {
  const { t } = useTranslation();
  const updateScan = useScanUpdater(scan);

  if (request.failure)
    return <FailureNotice failure={request.failure} requestKind="photo" onRetry={request.retry} />;
  if (scan.status === 'pending') return <ProgressLine message={t('text.loadingPage')} />;

  const emptyPage = scan.pages.find((page) => page.status === 'empty');
  if (emptyPage === undefined) return null;
  return (
    <Notice
      icon={ScanText}
      tone="warning"
      message={t('text.emptyPage')}
      action={{
        label: t('text.removePage'),
        onPress: () => updateScan((current) => removePage(current, emptyPage.imagePath)),
      }}
    />
  );
}
