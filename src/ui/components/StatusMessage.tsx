import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/ui/theme';

import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export interface StatusContent {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An empty or error state that fills a screen. `children` are its actions. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<StatusContent>): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={32} />
      </View>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const ICON_CIRCLE_SIZE = 72;

const useStyles = createStylesHook((palette) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  actions: { gap: spacing.md, marginTop: spacing.lg },
}));
