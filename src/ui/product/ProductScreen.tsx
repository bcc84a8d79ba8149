import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findCachedOffers } from '@/core/offers/scanOffers';
import type { ProductScan } from '@/core/scans/scanSchema';
import { useOffersRequest } from '@/hooks/useOffersRequest';
import { useProductRequest } from '@/hooks/useProductRequest';
import type { RequestState } from '@/hooks/useServiceRequest';
import { FailureNotice } from '@/ui/components/FailureNotice';
import { LoadingState } from '@/ui/components/LoadingState';
import { Page } from '@/ui/components/Page';
import { Panel } from '@/ui/components/Panel';
import { SkeletonLines } from '@/ui/components/Skeleton';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { Typography } from '@/ui/components/Typography';
import { describeServiceFailure } from '@/ui/failureMessages';
import { StaleBanner, UpdateCaption } from '@/ui/offers/CacheStatusViews';
import { OfferSection } from '@/ui/offers/OfferSection';
import { useCacheStatus } from '@/ui/offers/useCacheStatus';
import { useOfferShareText } from '@/ui/offers/useOfferShareText';
import { ResultHeader } from '@/ui/scan/ResultHeader';

import { CodeNotes } from './CodeNotes';
import { NutritionSection } from './NutritionSection';
import { ProductSummary } from './ProductSummary';
import { UnknownProductPanel } from './UnknownProductPanel';

function ProductFacts({
  scan,
  request,
}: {
  scan: ProductScan;
  request: RequestState;
}): ReactElement {
  const { t } = useTranslation();
  if (scan.cachedProduct?.product) return <NutritionSection product={scan.cachedProduct.product} />;
  if (scan.cachedProduct) return <UnknownProductPanel scan={scan} />;
  if (request.failure) {
    return <FailureNotice failure={request.failure} requestKind="lookup" onRetry={request.retry} />;
  }
  return (
    <LoadingState message={t('product.loading')}>
      <Panel>
        <SkeletonLines />
      </Panel>
    </LoadingState>
  );
}

export function ProductScreen({ scan }: { scan: ProductScan }): ReactElement {
  const { t } = useTranslation();
  const productRequest = useProductRequest(scan);
  const offersRequest = useOffersRequest(scan);
  const cachedOffers = findCachedOffers(scan);
  const cacheStatus = useCacheStatus([
    { fetchedAt: scan.cachedProduct?.fetchedAt, request: productRequest },
    { fetchedAt: cachedOffers?.fetchedAt, request: offersRequest },
  ]);
  const sharedText = useOfferShareText(scan, scan.title);
  const product = scan.cachedProduct?.product;

  // With nothing to show, the two failures are reported as one.
  const screenFailure =
    cacheStatus === null && offersRequest.failure ? productRequest.failure : null;
  function retryRequests(): void {
    productRequest.retry();
    offersRequest.retry();
  }
  const retryButton = { icon: RotateCw, label: t('common.retry'), onPress: retryRequests };

  return (
    <Page actions={screenFailure ? { primary: retryButton } : undefined}>
      <ResultHeader title="" scanId={scan.id} sharedText={sharedText} />
      <StaleBanner status={cacheStatus} />
      <ProductSummary scan={scan} />
      <CodeNotes scan={scan} />
      {screenFailure ? (
        <StatusMessage {...describeServiceFailure(t, screenFailure, 'lookup')} />
      ) : (
        <>
          <ProductFacts scan={scan} request={productRequest} />
          <OfferSection scan={scan} request={offersRequest} />
        </>
      )}
      <View>
        {product && (
          <Typography variant="caption" color="textSecondary">
            {t('product.credit', { source: product.dataSource })}
          </Typography>
        )}
        <UpdateCaption status={cacheStatus} />
      </View>
    </Page>
  );
}
