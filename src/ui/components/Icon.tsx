import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type ColorName } from '@/ui/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Shape,
  size = 22,
  color = 'textPrimary',
  fill,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape
        size={size}
        color={palette[color]}
        fill={fill ? palette[fill] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}
