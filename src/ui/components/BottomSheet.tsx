import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, sizes, spacing } from '@/ui/theme';

interface BottomSheetProps {
  onClose: () => void;
  /** Keeps what is behind the sheet almost undimmed, such as the detected code. */
  hasLightBackdrop?: boolean;
}

/** A sibling of the navigator, so that VoiceOver ignores the screen behind it. */
function Container({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="dialog" aria-modal style={useStyles().container}>
      {children}
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Backdrop(props: BottomSheetBackdropProps & { opacity?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function LightBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} opacity={0.15} />;
}

/** Open while it is mounted. It calls `onClose` on a swipe, a tap outside and Android's back button. */
export function BottomSheet({
  onClose,
  hasLightBackdrop,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // The library also reports the end of the exit animation, when another sheet may be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default, the whole sheet is a single element for a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={hasLightBackdrop ? LightBackdrop : Backdrop}
      backgroundComponent={Background}
      containerComponent={Container}
      handleComponent={Handle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      style={{ marginHorizontal: Math.max((width - sizes.maxContentWidth) / 2, 0) }}
      topInset={insets.top + spacing.lg}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.controlBorder,
    opacity: 0.5,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
