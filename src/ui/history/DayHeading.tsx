import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/i18n/useFormatters';
import { Typography } from '@/ui/components/Typography';
import { spacing } from '@/ui/theme';

export function DayHeading({ date }: { date: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getDayName(): string {
    if (isToday(date)) return t('history.today');
    return isYesterday(date) ? t('history.yesterday') : formatDate(date);
  }

  return (
    <Typography role="heading" variant="secondary" color="textSecondary" style={styles.heading}>
      {getDayName()}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
