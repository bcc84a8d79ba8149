import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/theme';

import { Typography } from './Typography';

interface SectionProps {
  title: string;
  /** A quiet title, as above a group of settings. */
  isMinor?: boolean;
  accessory?: ReactNode;
}

export function Section({
  title,
  isMinor,
  accessory,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography
          role="heading"
          variant={isMinor ? 'secondary' : 'heading'}
          color={isMinor ? 'textSecondary' : 'textPrimary'}
          style={styles.title}
        >
          {title}
        </Typography>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
