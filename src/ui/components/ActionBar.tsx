import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStylesHook, spacing } from '@/ui/theme';

import { ButtonRow, type ButtonRowProps } from './ButtonRow';

interface ActionBarProps extends ButtonRowProps {
  onHeightChange?: (height: number) => void;
}

export function ActionBar({ onHeightChange, ...buttons }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.content}>
          <ButtonRow {...buttons} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.divider, backgroundColor: palette.surface },
  content: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
