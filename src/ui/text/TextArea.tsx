import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, spacing, textStyles, usePalette } from '@/ui/theme';

const MIN_HEIGHT = 120;

/** A multi-line field that grows with its text, so that only the page scrolls. */
export function TextArea(props: TextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      placeholderTextColor={palette.textSecondary}
      style={styles.input}
      {...props}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    ...textStyles.body,
    minHeight: MIN_HEIGHT,
    padding: spacing.lg,
    // iOS ignores `padding` at the top of a multi-line field.
    paddingTop: spacing.lg,
    color: palette.textPrimary,
    textAlignVertical: 'top',
  },
}));
