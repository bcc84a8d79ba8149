import type { ReactElement } from 'react';

import { ScanScreen } from '@/ui/scan/ScanScreen';
import { RouteScanLoader } from '@/ui/scan/RouteScanLoader';

export default function ScanRoute(): ReactElement {
  return <RouteScanLoader screen={ScanScreen} />;
}
