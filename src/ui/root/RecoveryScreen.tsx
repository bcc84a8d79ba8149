import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/ui/components/Button';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { contentColumn, createStylesHook, spacing } from '@/ui/theme';

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <StatusMessage
        icon={LifeBuoy}
        title={t('recovery.crashTitle')}
        message={t('recovery.crashMessage')}
      >
        <Button variant="primary" label={t('recovery.restart')} onPress={() => void retry()} />
      </StatusMessage>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { backgroundColor: palette.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
  },
}));
