import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createStylesHook,
  fontFamilies,
  radii,
  sizes,
  spacing,
  textStyles,
  usePalette,
} from '@/ui/theme';

import { Icon } from './Icon';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface InputFieldProps extends TextInputProps {
  label: string;
  /** For a search field, whose placeholder names it. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  accessory?: ReactNode;
  error?: string | null;
}

export function InputField({
  label,
  isLabelHidden,
  icon,
  accessory,
  error = null,
  style,
  ...inputProps
}: InputFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography variant="secondary" color="textSecondary">
          {label}
        </Typography>
      )}
      <View style={[styles.box, error !== null && styles.invalid]}>
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          style={[styles.input, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== null && (
        <Typography variant="secondary" color="danger">
          {error}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
  // A line height would misalign the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: palette.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
  },
}));
