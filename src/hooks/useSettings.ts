import type { CoinCurrency } from '@siskin/contract';
import { useSyncExternalStore } from 'react';

import { resolveCoinCurrency } from '@/core/coins/coinCount';
import type { Settings } from '@/core/settings/settingsSchema';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';

/** The settings, with the device's language and region in place of those that are not set. */
export interface EffectiveSettings extends Settings {
  translateTo: string;
  coinCurrency: CoinCurrency;
}

export function useSettings(): EffectiveSettings {
  const { settingsRepository, region } = useDependencies();
  const settings = useSyncExternalStore(settingsRepository.subscribe, settingsRepository.getValue);
  return {
    ...settings,
    translateTo: settings.translateTo ?? region.languageCode ?? 'en',
    coinCurrency: resolveCoinCurrency(settings.coinCurrency, region.currencyCode),
  };
}

export function useSettingsUpdater(): (changes: Partial<Settings>) => void {
  const { settingsRepository } = useDependencies();
  const reportError = useErrorReporter();
  return (changes) => {
    settingsRepository.updateValue((settings) => ({ ...settings, ...changes })).catch(reportError);
  };
}
