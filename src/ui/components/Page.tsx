import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/ui/theme';

import { ActionBar } from './ActionBar';
import type { ButtonRowProps } from './ButtonRow';

interface PageProps {
  /** The buttons of the bar at the bottom, which stays above the keyboard. */
  actions?: ButtonRowProps;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen that keeps the caret of a focused field visible. */
export function Page({ actions, scrollRef, children }: PropsWithChildren<PageProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const [measuredBarHeight, setMeasuredBarHeight] = useState(0);
  // Above the keyboard, the bar's padding for the home indicator is hidden.
  const barHeightAboveKeyboard = actions ? Math.max(measuredBarHeight - insets.bottom, 0) : 0;
  const paddingBottom = spacing.xl + (actions ? 0 : insets.bottom);

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={barHeightAboveKeyboard + spacing.xl}
        extraKeyboardSpace={actions ? -insets.bottom : 0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {actions && <ActionBar {...actions} onHeightChange={setMeasuredBarHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
