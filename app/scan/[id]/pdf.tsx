import type { ReactElement } from 'react';

import { PdfScreen } from '@/ui/text/PdfScreen';
import { RouteScanLoader } from '@/ui/scan/RouteScanLoader';

export default function PdfRoute(): ReactElement {
  return <RouteScanLoader screen={PdfScreen} />;
}
