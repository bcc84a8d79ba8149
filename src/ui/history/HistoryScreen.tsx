import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HistoryFilter } from '@/core/history/historyFilter';
import type { ScanSummary } from '@/core/scans/scanSummary';
import { useHistory } from '@/hooks/useHistory';
import { useScanRemover } from '@/hooks/useScanRemover';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';
import { CodeSheet } from '@/ui/code/CodeSheet';
import { useToast } from '@/ui/components/ToastProvider';
import { openScan } from '@/ui/navigation';
import { contentColumn, spacing } from '@/ui/theme';

import { DayHeading } from './DayHeading';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryHeader } from './HistoryHeader';
import { SwipeableScanRow } from './SwipeableScanRow';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scanRepository } = useDependencies();
  const { deleteScan } = useScanRemover();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [sheetScanId, setSheetScanId] = useState<string | null>(null);
  const { rows, summaries, status, unreadableCount } = useHistory(filter, searchText);

  async function openSummary({ id, kind }: ScanSummary): Promise<void> {
    // A code that cannot be loaded opens the scan screen, which explains why.
    const isSheet = kind === 'code' && (await scanRepository.loadScan(id)).status === 'ready';
    if (isSheet) setSheetScanId(id);
    else openScan(id);
  }

  function deleteSummary({ id }: ScanSummary): void {
    deleteScan(id).then(() => showToast({ message: t('history.deleted') }), reportError);
  }

  function showAllScans(): void {
    setFilter('all');
    setSearchText('');
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) =>
          item.type === 'day' ? (
            <DayHeading date={item.date} />
          ) : (
            <SwipeableScanRow
              summary={item.summary}
              isFirst={item.isFirstOfDay}
              isLast={item.isLastOfDay}
              onOpen={openSummary}
              onDelete={deleteSummary}
            />
          )
        }
        ListHeaderComponent={
          <HistoryHeader
            hasScans={summaries.length > 0}
            unreadableCount={unreadableCount}
            filter={filter}
            searchText={searchText}
            onFilterChange={setFilter}
            onSearchTextChange={setSearchText}
          />
        }
        ListEmptyComponent={
          <HistoryEmptyState
            status={status}
            hasScans={summaries.length > 0}
            onShowAll={showAllScans}
          />
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.xl,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {sheetScanId !== null && (
        <CodeSheet key={sheetScanId} scanId={sheetScanId} onClose={() => setSheetScanId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, ...contentColumn },
});
