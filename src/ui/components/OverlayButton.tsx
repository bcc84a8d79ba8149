import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  MAX_OVERLAY_FONT_SCALE,
  PaletteContext,
  cameraPalette,
  overlayColors,
  radii,
  sizes,
  spacing,
} from '@/ui/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface OverlayButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Visible text, if any. */
  text?: string;
  isActive?: boolean;
}

/** A control on top of the camera or a photo. */
export function OverlayButton({
  label,
  onPress,
  icon,
  text,
  isActive,
}: OverlayButtonProps): ReactElement {
  const color = isActive ? 'onAccent' : 'textPrimary';
  return (
    <PaletteContext value={cameraPalette}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.button, icon && text ? styles.wide : null, isActive && styles.active]}
      >
        {icon && <Icon icon={icon} color={color} />}
        {text !== undefined && (
          <Typography
            variant="button"
            color={color}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            style={styles.text}
          >
            {text}
          </Typography>
        )}
      </Touchable>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: overlayColors.outline,
    backgroundColor: overlayColors.control,
  },
  wide: { flexShrink: 1, paddingHorizontal: spacing.md },
  active: { backgroundColor: cameraPalette.accent },
  text: { flexShrink: 1 },
});
