import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Scan } from '@/core/scans/scanSchema';
import { useScan } from '@/hooks/useScan';
import { NotFoundScreen } from '@/ui/root/NotFoundScreen';

/** Renders `screen` with the scan that the route's `id` parameter names. */
export function RouteScanLoader({
  screen: Screen,
}: {
  screen: ComponentType<{ scan: Scan }>;
}): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useScan(id);
  switch (state.status) {
    case 'loading':
      return null;
    case 'missing':
      return <NotFoundScreen reason="missingScan" />;
    case 'unreadable':
      return <NotFoundScreen reason="unreadableScan" />;
    case 'ready':
      return <Screen key={id} scan={state.scan} />;
  }
}
