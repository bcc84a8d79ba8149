import { type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '@/ui/theme';

import { Panel } from './Panel';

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

const useStyles = createStylesHook((palette) => ({
  block: { borderRadius: radii.control, backgroundColor: palette.divider },
  lines: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  rowText: { flex: 1, gap: spacing.sm },
}));
