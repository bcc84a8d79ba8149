import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCachedOffers, getOfferQuery } from '@/core/offers/scanOffers';
import type { VisualScan } from '@/core/scans/scanSchema';
import { setTypedLabel } from '@/core/visual/visualMatch';
import { useOffersRequest } from '@/hooks/useOffersRequest';
import { useVisualRequest } from '@/hooks/usePhotoRequests';
import { useScanUpdater } from '@/hooks/useScan';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { Page } from '@/ui/components/Page';
import { SkeletonBlock, SkeletonRows } from '@/ui/components/Skeleton';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { openRetake, openScanTool } from '@/ui/navigation';
import { StaleBanner, UpdateCaption } from '@/ui/offers/CacheStatusViews';
import { NameSearch } from '@/ui/offers/NameSearch';
import { OfferSection } from '@/ui/offers/OfferSection';
import { useCacheStatus } from '@/ui/offers/useCacheStatus';
import { useOfferShareText } from '@/ui/offers/useOfferShareText';
import { PhotoBanner } from '@/ui/photo/PhotoBanner';
import { PendingPhotoPage } from '@/ui/scan/PendingPhotoPage';
import { ResultHeader } from '@/ui/scan/ResultHeader';

import { AlternativeList } from './AlternativeList';
import { MatchSummary } from './MatchSummary';

function AdjustablePhoto({ scan }: { scan: VisualScan }): ReactElement {
  const { t } = useTranslation();
  const label = t('visual.adjust');
  return (
    <PhotoBanner scan={scan}>
      <OverlayButton
        icon={Crop}
        label={label}
        text={label}
        onPress={() => openScanTool(scan.id, 'crop')}
      />
    </PhotoBanner>
  );
}

function VisualNameSearch({ scan }: { scan: VisualScan }): ReactElement {
  const updateScan = useScanUpdater(scan);
  return (
    <NameSearch
      initialName={scan.typedLabel}
      onSearch={(name) => updateScan((current) => setTypedLabel(current, name))}
    />
  );
}

function IdentifiedPage({ scan }: { scan: VisualScan }): ReactElement {
  const request = useOffersRequest(scan);
  const cacheStatus = useCacheStatus([{ fetchedAt: findCachedOffers(scan)?.fetchedAt, request }]);
  return (
    <Page>
      <StaleBanner status={cacheStatus} />
      <AdjustablePhoto scan={scan} />
      <MatchSummary scan={scan} />
      <AlternativeList scan={scan} />
      <OfferSection scan={scan} request={request} />
      <VisualNameSearch scan={scan} />
      <UpdateCaption status={cacheStatus} />
    </Page>
  );
}

function UnidentifiedPage({ scan }: { scan: VisualScan }): ReactElement {
  const { t } = useTranslation();
  const retakeButton = { icon: Camera, label: t('common.retake'), onPress: () => openRetake(scan) };
  return (
    <Page actions={{ primary: retakeButton }}>
      <AdjustablePhoto scan={scan} />
      <StatusMessage
        icon={ScanSearch}
        title={t('visual.unidentifiedTitle')}
        message={t('visual.unidentifiedMessage')}
      >
        <VisualNameSearch scan={scan} />
      </StatusMessage>
    </Page>
  );
}

function VisualPage({ scan }: { scan: VisualScan }): ReactElement {
  const request = useVisualRequest(scan);
  if (getOfferQuery(scan) !== null) return <IdentifiedPage scan={scan} />;
  if (scan.status === 'complete') return <UnidentifiedPage scan={scan} />;

  // Offline, a search by name would fail in the same way.
  const fallback = request.failure !== 'offline' && <VisualNameSearch scan={scan} />;
  return (
    <PendingPhotoPage scan={scan} request={request} failureFallback={fallback}>
      <SkeletonBlock width="60%" height={26} />
      <SkeletonRows rowCount={3} />
    </PendingPhotoPage>
  );
}

export function VisualScreen({ scan }: { scan: VisualScan }): ReactElement {
  const { t } = useTranslation();
  const sharedText = useOfferShareText(scan, scan.title);
  return (
    <>
      <ResultHeader title={t('visual.title')} scanId={scan.id} sharedText={sharedText} />
      <VisualPage scan={scan} />
    </>
  );
}
