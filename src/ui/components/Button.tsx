import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, sizes, spacing, usePalette } from '@/ui/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: 'primary' | 'outlined' | 'plain' | 'pill' | 'mutedPill';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = variant === 'primary' ? 'onPrimary' : 'textPrimary';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={color} />}
      <Typography variant="button" color={color} style={styles.label}>
        {label}
      </Typography>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const PILL_HEIGHT = 44;

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: palette.primary },
  outlined: { borderWidth: 1, borderColor: palette.controlBorder },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  pill: {
    minHeight: PILL_HEIGHT,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  mutedPill: {
    minHeight: PILL_HEIGHT,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: palette.surfaceMuted,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
