import { useMemo } from 'react';

import { formatMoney } from '@/core/money/formatMoney';
import { useDependencies } from '@/providers/DependenciesProvider';

/** Formats values in the device's locale. */
export interface Formatters {
  formatMoney: (amountMinor: number, currency: string) => string;
  formatNumber: (value: number, maximumFractionDigits: number) => string;
  formatTime: (date: Date) => string;
  formatDate: (date: Date) => string;
}

export function useFormatters(): Formatters {
  const { locale, uses24HourClock } = useDependencies().region;
  return useMemo(() => {
    const hour12 = uses24HourClock === null ? undefined : !uses24HourClock;
    return {
      formatMoney: (amountMinor, currency) => formatMoney(amountMinor, currency, locale),
      formatNumber: (value, maximumFractionDigits) =>
        value.toLocaleString(locale, { maximumFractionDigits }),
      formatTime: (date) =>
        date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit', hour12 }),
      formatDate: (date) =>
        date.toLocaleDateString(locale, {
          weekday: 'short',
          day: 'numeric',
          month: 'long',
          year: 'numeric',
        }),
    };
  }, [locale, uses24HourClock]);
}
