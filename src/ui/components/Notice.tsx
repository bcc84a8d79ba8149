import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStylesHook,
  radii,
  sizes,
  spacing,
  useIsStackedLayout,
  type ColorName,
} from '@/ui/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'neutral' | 'success' | 'warning' | 'danger';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  tone?: NoticeTone;
  action?: ButtonProps;
  /** Drops the border, for use as a row of a panel. */
  isEmbedded?: boolean;
}

const ICON_COLORS: Record<NoticeTone, ColorName> = {
  neutral: 'textSecondary',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

/** A state or a warning that concerns one part of a screen. */
export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  isEmbedded,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const isQuiet = tone === 'neutral';
  useAnnouncement(title ?? message);

  return (
    <View
      style={[
        styles.notice,
        styles[tone],
        isEmbedded && styles.embedded,
        isStacked && styles.stacked,
      ]}
    >
      <View style={[styles.content, !isStacked && styles.fill]}>
        <Icon icon={icon} size={20} color={ICON_COLORS[tone]} />
        <View style={styles.fill}>
          {title !== undefined && <Typography variant="rowTitle">{title}</Typography>}
          <Typography variant="secondary" color={isQuiet ? 'textSecondary' : 'textPrimary'}>
            {message}
          </Typography>
        </View>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  embedded: { borderRadius: 0, borderWidth: 0 },
  neutral: { borderColor: palette.divider, backgroundColor: palette.surface },
  success: { backgroundColor: palette.surfaceMuted },
  warning: { backgroundColor: palette.accentSubtle },
  danger: { backgroundColor: palette.dangerSubtle },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  fill: { flex: 1 },
}));
