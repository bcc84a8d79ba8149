import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScanSummary } from '@/core/scans/scanSummary';
import { useDependencies } from '@/providers/DependenciesProvider';
import { Icon } from '@/ui/components/Icon';
import { Thumbnail } from '@/ui/components/Thumbnail';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { sizes, spacing, useIsStackedLayout } from '@/ui/theme';

import { useSummaryDisplay } from './useSummaryDisplay';

interface ScanRowProps {
  summary: ScanSummary;
  onOpen: () => void;
  onDelete: () => void;
}

export function ScanRow({ summary, onOpen, onDelete }: ScanRowProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const { title, details, icon } = useSummaryDisplay(summary);
  const isStacked = useIsStackedLayout();
  const { imagePath, imageUrl, favourite, isPending } = summary;

  return (
    <Touchable
      aria-label={[title, details, favourite && t('history.favourite')].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'delete') onDelete();
      }}
      onPress={onOpen}
      style={styles.row}
    >
      <Thumbnail
        uri={imagePath === undefined ? (imageUrl ?? null) : fileStore.resolveUri(imagePath)}
        source={imagePath === undefined ? 'catalogue' : 'photo'}
        fallbackIcon={icon}
      />
      <View style={styles.text}>
        <Typography variant="rowTitle" numberOfLines={isStacked ? 3 : 1}>
          {title}
        </Typography>
        <Typography variant="secondary" color={isPending ? 'warning' : 'textSecondary'}>
          {details}
        </Typography>
      </View>
      {favourite && <Icon icon={Star} size={20} fill="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
