import type { ReactElement } from 'react';

import { PhotoScreen } from '@/ui/photo/PhotoScreen';
import { RouteScanLoader } from '@/ui/scan/RouteScanLoader';

export default function PhotoRoute(): ReactElement {
  return <RouteScanLoader screen={PhotoScreen} />;
}
