import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '@/core/scans/scanSchema';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useDependencies } from '@/providers/DependenciesProvider';
import { ActionBar } from '@/ui/components/ActionBar';
import { Page } from '@/ui/components/Page';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { Typography } from '@/ui/components/Typography';
import { NotFoundScreen } from '@/ui/root/NotFoundScreen';
import { spacing } from '@/ui/theme';

export function PdfScreen({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer, fileStore, shareSheet } = useDependencies();
  const { runAction } = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);
  if (scan.kind !== 'text' || scan.pdfPath === null)
    return <NotFoundScreen reason="unknownRoute" />;

  if (hasFailed) {
    return (
      <Page>
        <StatusMessage
          icon={FileX}
          title={t('pdf.previewFailedTitle')}
          message={t('pdf.previewFailedMessage')}
        />
      </Page>
    );
  }

  const uri = fileStore.resolveUri(scan.pdfPath);
  return (
    <>
      <Typography
        variant="secondary"
        color="textSecondary"
        numberOfLines={2}
        style={styles.fileName}
      >
        {scan.pdfPath.split('/').at(-1)}
      </Typography>
      <View style={styles.viewer}>
        <PdfViewer uri={uri} onError={() => setHasFailed(true)} />
      </View>
      <ActionBar
        primary={{
          icon: Share,
          label: t('common.share'),
          onPress: () => runAction(() => shareSheet.sharePdf(uri)),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fileName: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, textAlign: 'center' },
  viewer: { flex: 1, paddingHorizontal: spacing.lg },
});
