import { getOfferTotal, type Offer } from '@siskin/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/i18n/useFormatters';
import { Badge } from '@/ui/components/Badge';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { createStylesHook, radii, sizes, spacing, useIsStackedLayout } from '@/ui/theme';

interface OfferRowProps {
  offer: Offer;
  isBest: boolean;
  /** The results of a search can be different items or sizes. */
  showsTitle: boolean;
  /** Leaves out the retailer's initial, to make room for a long price. */
  isDense: boolean;
}

function useDeliveryText({ priceMinor, shippingMinor, currency }: Offer): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (shippingMinor === null) return t('offers.unknownDelivery');
  if (shippingMinor === 0) return t('offers.freeDelivery');
  return t('offers.paidDelivery', {
    price: formatMoney(priceMinor, currency),
    delivery: formatMoney(shippingMinor, currency),
  });
}

export function OfferRow({ offer, isBest, showsTitle, isDense }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useSystemActions();
  const isStacked = useIsStackedLayout(isDense ? 380 : 300);
  const hasRoomForInitial = !useIsStackedLayout(360) && !isDense;
  const total = useFormatters().formatMoney(getOfferTotal(offer), offer.currency);
  const deliveryText = useDeliveryText(offer);
  // A second-hand offer says so only in its title.
  const isTitleShown = showsTitle || /\b(used|refurbished)\b/i.test(offer.title);

  const price = (
    <Typography
      variant={isBest ? 'amount' : 'rowAmount'}
      color={offer.inStock ? 'textPrimary' : 'textSecondary'}
    >
      {total}
    </Typography>
  );

  return (
    <Touchable
      role="link"
      onPress={() => openUrl(offer.url)}
      style={[styles.row, isBest && styles.bestRow]}
    >
      {hasRoomForInitial && (
        <View aria-hidden style={[styles.initial, isBest && styles.bestInitial]}>
          <Typography variant="rowAmount">{[...offer.retailer][0]?.toUpperCase()}</Typography>
        </View>
      )}
      <View style={styles.details}>
        <View style={styles.retailerLine}>
          <Typography variant="rowTitle" numberOfLines={3} style={styles.retailer}>
            {offer.retailer}
          </Typography>
          {isBest && <Badge text={t('offers.best')} />}
        </View>
        {isStacked && price}
        {isTitleShown && (
          <Typography variant="secondary" numberOfLines={3}>
            {offer.title}
          </Typography>
        )}
        <Typography variant="secondary" color="textSecondary">
          {deliveryText}
        </Typography>
        {!offer.inStock && (
          <Typography variant="badge" color="danger">
            {t('offers.outOfStock')}
          </Typography>
        )}
      </View>
      <View style={styles.trailing}>
        {!isStacked && price}
        <Icon icon={ArrowUpRight} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  bestRow: { backgroundColor: palette.accentSubtle },
  initial: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceMuted,
  },
  bestInitial: { backgroundColor: palette.surface },
  details: { flex: 1 },
  retailerLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  retailer: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
