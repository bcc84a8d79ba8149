import { QueryClient, QueryClientProvider, onlineManager } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Dependencies } from './dependencies';

const DependenciesContext = createContext<Dependencies | null>(null);

/**
 * Results are stored in their scan, so the query client keeps nothing once a screen closes. A
 * request is attempted even when the phone reports no network, and the user decides on retries.
 */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: 0,
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

export function DependenciesProvider({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: Dependencies }>): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener(dependencies.networkMonitor.subscribe);
    // Nothing waits for these loads: each screen renders the state that is available.
    void dependencies.settingsRepository.loadValue();
    void dependencies.languagePairRepository.loadValue();
    void dependencies.scanRepository.loadHistory();
  }, [dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
}

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies requires a DependenciesProvider.');
  return dependencies;
}
