import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnrecognised } from '@/core/coins/coinCount';
import { isEmptyScan } from '@/core/scans/emptyScan';
import type { CoinScan } from '@/core/scans/scanSchema';
import { useCoinRequest } from '@/hooks/usePhotoRequests';
import { useFormatters } from '@/i18n/useFormatters';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { SkeletonBlock, SkeletonRows } from '@/ui/components/Skeleton';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { openRetake } from '@/ui/navigation';
import { PhotoBanner } from '@/ui/photo/PhotoBanner';
import { PendingPhotoPage } from '@/ui/scan/PendingPhotoPage';
import { ResultHeader } from '@/ui/scan/ResultHeader';
import { useSaveButton } from '@/ui/scan/useSaveButton';

import { CoinPhoto } from './CoinPhoto';
import { CoinTable } from './CoinTable';
import { CoinTotal } from './CoinTotal';

function useCoinShareText(scan: CoinScan): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (scan.lines.length === 0) return '';

  const lines: string[] = scan.lines.map(({ denomination, count, valueMinor }) =>
    t('coins.shareLine', {
      denomination,
      count,
      subtotal: formatMoney(valueMinor * count, scan.currency),
    }),
  );
  const unrecognisedCount = countUnrecognised(scan);
  if (unrecognisedCount > 0) lines.push(t('coins.shareUnrecognised', { count: unrecognisedCount }));
  return [...lines, t('coins.shareTotal', { total: scan.title })].join('\n');
}

function CountedPage({ scan }: { scan: CoinScan }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useSystemActions();
  const saveButton = useSaveButton(scan.id);

  async function retakePhoto(): Promise<void> {
    const mayDiscard =
      !scan.hasCorrections ||
      (await requestConfirmation({
        title: t('coins.retakeTitle'),
        message: t('coins.recountMessage'),
        confirmLabel: t('common.retake'),
      }));
    if (mayDiscard) openRetake(scan);
  }

  const actions = {
    secondary: { label: t('common.retake'), onPress: retakePhoto },
    primary: { ...saveButton, isDisabled: isEmptyScan(scan) },
  };

  return (
    <Page actions={actions}>
      {scan.coins.length > 0 ? (
        <CoinPhoto scan={scan} />
      ) : (
        <>
          <PhotoBanner scan={scan} />
          <Notice icon={Coins} title={t('coins.emptyTitle')} message={t('coins.emptyMessage')} />
        </>
      )}
      <CoinTotal scan={scan} />
      <CoinTable scan={scan} />
    </Page>
  );
}

export function CoinScreen({ scan }: { scan: CoinScan }): ReactElement {
  const { t } = useTranslation();
  const request = useCoinRequest(scan);
  const sharedText = useCoinShareText(scan);
  return (
    <>
      <ResultHeader title={t('coins.title')} scanId={scan.id} sharedText={sharedText} />
      {scan.status === 'complete' ? (
        <CountedPage scan={scan} />
      ) : (
        <PendingPhotoPage scan={scan} request={request}>
          <SkeletonBlock width="40%" height={44} />
          <SkeletonRows rowCount={3} />
        </PendingPhotoPage>
      )}
    </>
  );
}
