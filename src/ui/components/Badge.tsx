import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/ui/theme';

import { Typography } from './Typography';

/** Marks the answer in yellow. */
export function Badge({ text, isLarge }: { text: string; isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isLarge && styles.large]}>
      <Typography variant={isLarge ? 'button' : 'badge'} color="onAccent">
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.badge,
    backgroundColor: palette.accent,
  },
  large: { paddingVertical: spacing.xs },
}));
