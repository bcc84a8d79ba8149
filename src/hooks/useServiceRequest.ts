import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getServiceFailure, type ServiceFailure } from '@/services/serviceError';

export interface RequestState {
  isLoading: boolean;
  failure: ServiceFailure | null;
  retry: () => void;
}

interface ServiceRequest {
  /** Identifies the input. The request is sent again when it changes. */
  key: readonly unknown[];
  isEnabled: boolean;
  /** Calls the backend and stores the result. `isRetry` is true once the user has asked again. */
  send: (context: { signal: AbortSignal; isRetry: boolean }) => Promise<void>;
}

/** Sends a request while its screen is open, again on reconnection, and cancels it on leaving. */
export function useServiceRequest({ key, isEnabled, send }: ServiceRequest): RequestState {
  const [retryCount, setRetryCount] = useState(0);
  const query = useQuery({
    queryKey: [...key, retryCount],
    enabled: isEnabled,
    queryFn: async ({ signal }) => {
      await send({ signal, isRetry: retryCount > 0 });
      return null;
    },
  });

  const hasFailed = isEnabled && query.isError && !query.isFetching;
  return {
    isLoading: isEnabled && query.isFetching,
    failure: hasFailed ? getServiceFailure(query.error) : null,
    retry: () => setRetryCount(retryCount + 1),
  };
}
