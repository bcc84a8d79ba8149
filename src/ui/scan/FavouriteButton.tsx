import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scan } from '@/core/scans/scanSchema';
import { useScanUpdater } from '@/hooks/useScan';
import { IconButton } from '@/ui/components/IconButton';

export function FavouriteButton({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const updateScan = useScanUpdater(scan);
  return (
    <IconButton
      icon={Star}
      fill={scan.favourite ? 'accent' : undefined}
      label={t(scan.favourite ? 'common.removeFavourite' : 'common.addFavourite')}
      onPress={() => updateScan((current) => ({ ...current, favourite: !current.favourite }))}
    />
  );
}
