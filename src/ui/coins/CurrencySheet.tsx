import { coinCurrencySchema, type CoinCurrency } from '@siskin/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/ui/components/OptionSheet';

interface CurrencySheetProps {
  selectedCurrency: CoinCurrency;
  onSelect: (currency: CoinCurrency) => void;
  onClose: () => void;
}

export function CurrencySheet({
  selectedCurrency,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const options = coinCurrencySchema.options.map((currency) => ({
    value: currency,
    label: t(`coins.currencies.${currency}`),
    detail: currency,
  }));
  return (
    <OptionSheet
      title={t('coins.currencyTitle')}
      options={options}
      selectedValue={selectedCurrency}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
