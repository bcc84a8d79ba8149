import { getOfferTotal } from '@siskin/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatGtin } from '@/core/scanner/barcodeDigits';
import type { ProductScan } from '@/core/scans/scanSchema';
import { useFormatters } from '@/i18n/useFormatters';
import { Badge } from '@/ui/components/Badge';
import { Thumbnail } from '@/ui/components/Thumbnail';
import { Typography } from '@/ui/components/Typography';
import { useAnnouncement } from '@/ui/components/useAnnouncement';
import { useOfferRanking } from '@/ui/offers/useOfferRanking';
import { spacing, useIsStackedLayout } from '@/ui/theme';

const IMAGE_SIZE = 112;
const MAX_SHORT_NAME_LENGTH = 32;

export function ProductSummary({ scan }: { scan: ProductScan }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isStacked = useIsStackedLayout();
  const { lowestInStockOffer, retailerCount } = useOfferRanking(scan);
  const product = scan.cachedProduct?.product;
  const name = product?.name ?? t(scan.cachedProduct ? 'product.unknownTitle' : 'product.title');
  const lowestPrice =
    lowestInStockOffer &&
    formatMoney(getOfferTotal(lowestInStockOffer), lowestInStockOffer.currency);
  useAnnouncement(scan.cachedProduct && name);

  return (
    <View style={[styles.summary, isStacked && styles.stacked]}>
      <Thumbnail
        uri={product?.imageUrl ?? null}
        source="catalogue"
        fallbackIcon={Package}
        size={IMAGE_SIZE}
      />
      <View style={[styles.details, !isStacked && styles.fill]}>
        {product?.brand ? (
          <Typography variant="secondary" color="textSecondary">
            {product.brand}
          </Typography>
        ) : null}
        <Typography
          role="heading"
          variant={name.length > MAX_SHORT_NAME_LENGTH ? 'heading' : 'title'}
        >
          {name}
        </Typography>
        <Typography selectable variant="caption" color="textSecondary" style={styles.barcode}>
          {formatGtin(scan.gtin)}
        </Typography>
        {lowestPrice !== undefined && (
          <View style={styles.priceLine}>
            <Badge isLarge text={t('offers.from', { price: lowestPrice })} />
            <Typography variant="secondary" color="textSecondary">
              {t('offers.shopCount', { count: retailerCount })}
            </Typography>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.lg },
  stacked: { flexDirection: 'column', gap: spacing.md },
  details: { justifyContent: 'center' },
  fill: { flex: 1 },
  barcode: { letterSpacing: 0.5 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
