import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, durations, radii, sizes, spacing } from '@/ui/theme';

import { Icon } from './Icon';
import { Typography } from './Typography';

interface Toast {
  message: string;
  isError?: boolean;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Shows toasts at the top, where neither the keyboard nor a sheet covers them. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.isError ? durations.errorToast : durations.toast;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + spacing.sm }]}>
          <Animated.View entering={FadeInUp.duration(durations.transition)} style={styles.toast}>
            <Icon icon={toast.isError ? CircleAlert : Check} size={20} color="onPrimary" />
            <Typography variant="button" color="onPrimary" style={styles.message}>
              {toast.message}
            </Typography>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast requires a ToastProvider.');
  return showToast;
}

const useStyles = createStylesHook((palette) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: palette.primary,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
  message: { flexShrink: 1 },
}));
