import type { ReactElement } from 'react';

import { CropScreen } from '@/ui/visual/CropScreen';
import { RouteScanLoader } from '@/ui/scan/RouteScanLoader';

export default function CropRoute(): ReactElement {
  return <RouteScanLoader screen={CropScreen} />;
}
