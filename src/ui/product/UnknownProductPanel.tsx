import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductScan } from '@/core/scans/scanSchema';
import { createScanTitle } from '@/core/scans/scanTitle';
import { useScanUpdater } from '@/hooks/useScan';
import { Button } from '@/ui/components/Button';
import { Panel } from '@/ui/components/Panel';
import { Typography } from '@/ui/components/Typography';
import { openCapture } from '@/ui/navigation';
import { NameSearch } from '@/ui/offers/NameSearch';
import { spacing } from '@/ui/theme';

export function UnknownProductPanel({ scan }: { scan: ProductScan }): ReactElement {
  const { t } = useTranslation();
  const updateScan = useScanUpdater(scan);

  function searchByName(typedLabel: string): void {
    updateScan((current) => ({ ...current, typedLabel, title: createScanTitle(typedLabel) }));
  }

  return (
    <Panel>
      <View style={styles.content}>
        <View style={styles.text}>
          <Typography variant="heading">{t('product.unknownHeading')}</Typography>
          <Typography variant="secondary" color="textSecondary">
            {t('product.unknownMessage')}
          </Typography>
        </View>
        <Button
          variant={scan.typedLabel === null ? 'primary' : 'outlined'}
          icon={Camera}
          label={t('product.photographItem')}
          onPress={() => openCapture({ purpose: 'create', kind: 'visual' })}
        />
        <NameSearch initialName={scan.typedLabel} onSearch={searchByName} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  text: { gap: spacing.xs },
});
