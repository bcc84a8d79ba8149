import type { LanguagePair } from '@siskin/contract';
import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';

import { useServiceRequest, type RequestState } from './useServiceRequest';

/** Returns the stored language pairs at once, and refreshes them from the backend. */
export function useLanguagePairs(): RequestState & { pairs: LanguagePair[] } {
  const { services, languagePairRepository } = useDependencies();
  const reportError = useErrorReporter();
  const pairs = useSyncExternalStore(
    languagePairRepository.subscribe,
    languagePairRepository.getValue,
  );
  const request = useServiceRequest({
    key: ['languages'],
    isEnabled: true,
    async send({ signal }) {
      const currentPairs = await services.getLanguagePairs(signal);
      languagePairRepository.updateValue(() => currentPairs).catch(reportError);
    },
  });
  return { ...request, pairs };
}
