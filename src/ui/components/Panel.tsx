import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii } from '@/ui/theme';

interface PanelProps {
  /** `muted` is for a panel inside a sheet. */
  variant?: 'bordered' | 'muted';
  style?: StyleProp<ViewStyle>;
}

/** A flat card with a divider between each two children. */
export function Panel({
  variant = 'bordered',
  style,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles[variant], style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: { borderRadius: radii.panel, overflow: 'hidden' },
  bordered: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  muted: { backgroundColor: palette.surfaceMuted },
  divider: { height: 1, backgroundColor: palette.divider },
}));
