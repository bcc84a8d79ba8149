import type { ReactElement } from 'react';

import type { Scan } from '@/core/scans/scanSchema';
import { useEmptyScanCleanup } from '@/hooks/useEmptyScanCleanup';
import { CodeResult } from '@/ui/code/CodeResult';
import { CoinScreen } from '@/ui/coins/CoinScreen';
import { Page } from '@/ui/components/Page';
import { ProductScreen } from '@/ui/product/ProductScreen';
import { TextScreen } from '@/ui/text/TextScreen';
import { VisualScreen } from '@/ui/visual/VisualScreen';

/** The result screen for each kind of scan. */
export function ScanScreen({ scan }: { scan: Scan }): ReactElement {
  useEmptyScanCleanup(scan.id);
  switch (scan.kind) {
    case 'product':
      return <ProductScreen scan={scan} />;
    case 'visual':
      return <VisualScreen scan={scan} />;
    case 'text':
      return <TextScreen scan={scan} />;
    case 'coins':
      return <CoinScreen scan={scan} />;
    case 'code':
      return (
        <Page>
          <CodeResult scan={scan} />
        </Page>
      );
  }
}
