import type { CoinCurrency } from '@siskin/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { changeCoinCurrency, countCoins, getCoinTotal } from '@/core/coins/coinCount';
import type { CoinScan } from '@/core/scans/scanSchema';
import { useCoinUpdater } from '@/hooks/useCoinUpdater';
import { useFormatters } from '@/i18n/useFormatters';
import { Button } from '@/ui/components/Button';
import { Typography } from '@/ui/components/Typography';
import { useAnnouncement } from '@/ui/components/useAnnouncement';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { spacing } from '@/ui/theme';

import { CurrencySheet } from './CurrencySheet';
import { useCountingNumber } from './useCountingNumber';

export function CoinTotal({ scan }: { scan: CoinScan }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { requestConfirmation } = useSystemActions();
  const updateScan = useCoinUpdater(scan);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const totalMinor = getCoinTotal(scan);
  const shownTotalMinor = useCountingNumber(totalMinor);
  const spokenTotal = t('coins.shareTotal', { total: formatMoney(totalMinor, scan.currency) });
  useAnnouncement(spokenTotal);

  async function recountIn(currency: CoinCurrency): Promise<void> {
    if (currency === scan.currency) return;
    const mayDiscard =
      !scan.hasCorrections ||
      (await requestConfirmation({
        title: t('coins.recountTitle', { currency }),
        message: t('coins.recountMessage'),
        confirmLabel: t('coins.recount'),
      }));
    if (mayDiscard) updateScan((current) => changeCoinCurrency(current, currency));
  }

  return (
    <View style={styles.row}>
      <View>
        <Typography variant="secondary" color="textSecondary">
          {`${t('coins.total')} · ${t('coins.coinCount', { count: countCoins(scan) })}`}
        </Typography>
        <Typography
          role="heading"
          aria-label={spokenTotal}
          variant="amountLarge"
          maxFontSizeMultiplier={1.5}
        >
          {formatMoney(shownTotalMinor, scan.currency)}
        </Typography>
      </View>
      <Button
        variant="pill"
        trailingIcon={ChevronDown}
        label={scan.currency}
        accessibilityLabel={t('coins.changeCurrency', { currency: scan.currency })}
        onPress={() => setIsPickingCurrency(true)}
      />
      {isPickingCurrency && (
        <CurrencySheet
          selectedCurrency={scan.currency}
          onSelect={recountIn}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
