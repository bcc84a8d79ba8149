import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferRanking } from '@/core/offers/rankOffers';
import { Button } from '@/ui/components/Button';
import { Panel } from '@/ui/components/Panel';
import { Section } from '@/ui/components/Section';

import { OfferRow } from './OfferRow';

const COLLAPSED_OFFER_COUNT = 8;
const MIN_LONG_PRICE_MINOR = 100_000;

export function OfferList({
  ranking,
  showsTitles,
}: {
  ranking: OfferRanking;
  showsTitles: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rankedOffers, otherCurrencyOffers } = ranking;
  const shownOffers = isExpanded ? rankedOffers : rankedOffers.slice(0, COLLAPSED_OFFER_COUNT);
  const isDense = rankedOffers.some((offer) => offer.priceMinor >= MIN_LONG_PRICE_MINOR);

  return (
    <>
      <Panel>
        {shownOffers.map((offer, index) => (
          <OfferRow
            key={offer.id}
            offer={offer}
            isBest={index === 0}
            showsTitle={showsTitles}
            isDense={isDense}
          />
        ))}
        {shownOffers.length < rankedOffers.length && (
          <Button
            variant="plain"
            label={t('offers.showAll', { count: rankedOffers.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Panel>
      {otherCurrencyOffers.length > 0 && (
        <Section isMinor title={t('offers.otherCurrencies')}>
          <Panel>
            {otherCurrencyOffers.map((offer) => (
              <OfferRow
                key={offer.id}
                offer={offer}
                isBest={false}
                showsTitle={showsTitles}
                isDense={isDense}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
