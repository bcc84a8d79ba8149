import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, usePalette, type ColorName, type TextVariant } from '@/ui/theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  return <Text style={[textStyles[variant], { color: palette[color] }, style]} {...textProps} />;
}
