import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryFilter } from '@/core/history/historyFilter';
import { HorizontalList } from '@/ui/components/HorizontalList';
import { IconButton } from '@/ui/components/IconButton';
import { InputField } from '@/ui/components/InputField';
import { Notice } from '@/ui/components/Notice';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { createStylesHook, radii, spacing } from '@/ui/theme';

const FILTERS: HistoryFilter[] = [
  'all',
  'favourites',
  'code',
  'product',
  'visual',
  'text',
  'coins',
];

interface HistoryHeaderProps {
  hasScans: boolean;
  unreadableCount: number;
  filter: HistoryFilter;
  searchText: string;
  onFilterChange: (filter: HistoryFilter) => void;
  onSearchTextChange: (text: string) => void;
}

export function HistoryHeader(props: HistoryHeaderProps): ReactElement {
  const { hasScans, unreadableCount, filter, searchText, onFilterChange, onSearchTextChange } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const clearButton = (
    <IconButton
      icon={X}
      size={20}
      label={t('history.clearSearch')}
      onPress={() => onSearchTextChange('')}
    />
  );

  return (
    <View style={styles.header}>
      <Typography role="heading" variant="pageTitle">
        {t('history.title')}
      </Typography>
      {unreadableCount > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t('history.unreadable', { count: unreadableCount })}
        />
      )}
      {hasScans && (
        <>
          <InputField
            isLabelHidden
            autoCorrect={false}
            enterKeyHint="search"
            icon={Search}
            label={t('history.search')}
            placeholder={t('history.search')}
            accessory={searchText !== '' && clearButton}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
          <View role="radiogroup" aria-label={t('history.filterGroup')}>
            <HorizontalList>
              {FILTERS.map((option) => (
                <Touchable
                  key={option}
                  role="radio"
                  aria-checked={option === filter}
                  onPress={() => onFilterChange(option)}
                  style={[styles.chip, option === filter && styles.selectedChip]}
                >
                  <Typography
                    variant="button"
                    color={option === filter ? 'onPrimary' : 'textPrimary'}
                  >
                    {t(`history.filters.${option}`)}
                  </Typography>
                </Touchable>
              ))}
            </HorizontalList>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { gap: spacing.md },
  chip: {
    justifyContent: 'center',
    minHeight: 44,
    minWidth: 48,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
