import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { durations, spacing, usePalette } from '@/ui/theme';

import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export function ProgressLine({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  useAnnouncement(message);
  return (
    <View style={styles.progressLine}>
      <ActivityIndicator aria-hidden color={palette.textSecondary} />
      <Typography variant="secondary" color="textSecondary" style={styles.progressText}>
        {message}
      </Typography>
    </View>
  );
}

/** Renders `message` above the skeletons in `children`, after a delay that prevents flicker. */
export function LoadingState({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), durations.loadingDelay);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={styles.loading}>
      <ProgressLine message={message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: spacing.md },
  progressLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressText: { flexShrink: 1 },
});
