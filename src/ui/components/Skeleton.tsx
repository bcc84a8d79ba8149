import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';

import { createStylesHook, durations, radii, sizes, spacing, usePalette } from '@/ui/theme';

import { Panel } from './Panel';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export function SkeletonBlock({
  width,
  height = 14,
}: {
  width: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[useStyles().block, { width, height }]} />;
}

const LINE_WIDTHS: DimensionValue[] = ['45%', '100%', '92%', '97%', '70%'];

/** The outline of a paragraph. */
export function SkeletonLines(): ReactElement {
  return (
    <View style={useStyles().lines}>
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={String(width)} width={width} />
      ))}
    </View>
  );
}

/** The outline of a panel of list rows. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Panel>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} />
          <View style={styles.rowText}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" height={12} />
          </View>
          <SkeletonBlock width={56} height={18} />
        </View>
      ))}
    </Panel>
  );
}

export function ProgressLine({ message }: { message: string }): ReactElement {
  const styles = useStyles();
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

/** Says what is happening above skeletons. It appears after a delay, so a fast result has no flicker. */
export function LoadingState({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement | null {
  const styles = useStyles();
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

const useStyles = createStylesHook((palette) => ({
  block: { borderRadius: radii.control, backgroundColor: palette.divider },
  lines: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowText: { flex: 1, gap: spacing.sm },
  loading: { gap: spacing.md },
  progressLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressText: { flexShrink: 1 },
}));
