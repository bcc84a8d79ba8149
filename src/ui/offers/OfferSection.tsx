import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCachedOffers, type ScanWithOffers } from '@/core/offers/scanOffers';
import type { RequestState } from '@/hooks/useServiceRequest';
import { useFormatters } from '@/i18n/useFormatters';
import { FailureNotice } from '@/ui/components/FailureNotice';
import { LoadingState } from '@/ui/components/LoadingState';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { SkeletonRows } from '@/ui/components/Skeleton';
import { Typography } from '@/ui/components/Typography';

import { OfferList } from './OfferList';
import { useOfferRanking } from './useOfferRanking';

interface OfferSectionProps {
  scan: ScanWithOffers;
  request: RequestState;
}

function OfferSectionBody({ scan, request }: OfferSectionProps): ReactElement {
  const { t } = useTranslation();
  const ranking = useOfferRanking(scan);
  const cached = findCachedOffers(scan);

  if (cached === undefined) {
    return request.failure ? (
      <FailureNotice failure={request.failure} requestKind="lookup" onRetry={request.retry} />
    ) : (
      <LoadingState message={t('offers.loading')}>
        <SkeletonRows rowCount={3} />
      </LoadingState>
    );
  }
  if (cached.offers.length === 0) return <Notice icon={Tag} message={t('offers.empty')} />;
  return <OfferList ranking={ranking} showsTitles={'label' in cached.query} />;
}

/** The prices of a product or a photographed item, in each of their states. */
export function OfferSection({ scan, request }: OfferSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { savingMinor, lowestInStockOffer } = useOfferRanking(scan);
  const searchedLabel = scan.kind === 'product' ? scan.typedLabel : null;

  const saving = lowestInStockOffer && savingMinor > 0 && (
    <Typography variant="secondary" color="textSecondary">
      {t('offers.saving', { amount: formatMoney(savingMinor, lowestInStockOffer.currency) })}
    </Typography>
  );

  return (
    <Section
      title={
        searchedLabel === null
          ? t('offers.title')
          : t('offers.searchTitle', { label: searchedLabel })
      }
      accessory={saving}
    >
      <OfferSectionBody scan={scan} request={request} />
    </Section>
  );
}
