import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCodePayload } from '@/core/codes/parseCodePayload';
import { parseLink } from '@/core/codes/parseLink';
import type { ProductScan } from '@/core/scans/scanSchema';
import { useScannedCode } from '@/hooks/useScannedCode';
import { LinkWarnings } from '@/ui/code/LinkContent';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { useSystemActions } from '@/ui/components/useSystemActions';

/** What the code says besides the product's number: an in-store prefix, or a GS1 Digital Link. */
export function CodeNotes({ scan }: { scan: ProductScan }): ReactElement | null {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const payload = parseCodePayload(useScannedCode(scan).code);
  if (payload.payloadType !== 'product') return null;
  const link = payload.url === undefined ? null : parseLink(payload.url);

  return (
    <>
      {payload.isRestrictedCirculation && (
        <Notice icon={Info} tone="warning" message={t('product.inStoreCode')} />
      )}
      {link && <LinkWarnings link={link} />}
      {link && (
        <Button
          trailingIcon={ArrowUpRight}
          label={t('product.openLink', { host: link.host })}
          onPress={() => openUrl(link.url)}
        />
      )}
    </>
  );
}
