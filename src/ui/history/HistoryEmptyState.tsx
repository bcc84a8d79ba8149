import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/providers/DependenciesProvider';
import type { HistoryState } from '@/repositories/scanRepository';
import { Button } from '@/ui/components/Button';
import { LoadingState } from '@/ui/components/LoadingState';
import { SkeletonRows } from '@/ui/components/Skeleton';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { returnToScanner } from '@/ui/navigation';
import { spacing } from '@/ui/theme';

interface HistoryEmptyStateProps {
  status: HistoryState['status'];
  hasScans: boolean;
  onShowAll: () => void;
}

function EmptyStateContent({ status, hasScans, onShowAll }: HistoryEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { scanRepository } = useDependencies();

  if (status === 'loading' || status === 'partial') {
    return (
      <LoadingState message={t('history.loading')}>
        <SkeletonRows rowCount={5} />
      </LoadingState>
    );
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon={CircleAlert}
        title={t('history.failedTitle')}
        message={t('history.failedMessage')}
      >
        <Button variant="primary" label={t('common.retry')} onPress={scanRepository.loadHistory} />
      </StatusMessage>
    );
  }
  if (hasScans) {
    return (
      <StatusMessage
        icon={SearchX}
        title={t('history.noMatchesTitle')}
        message={t('history.noMatchesMessage')}
      >
        <Button label={t('history.showAll')} onPress={onShowAll} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon={ScanLine}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button variant="primary" label={t('history.startScanning')} onPress={returnToScanner} />
    </StatusMessage>
  );
}

export function HistoryEmptyState(props: HistoryEmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyStateContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xl } });
