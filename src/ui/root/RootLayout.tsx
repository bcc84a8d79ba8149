import '@/i18n/setUpI18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorReporterContext } from '@/providers/errorReporter';
import { ToastProvider, useToast } from '@/ui/components/ToastProvider';
import { describeDeviceFailure } from '@/ui/failureMessages';
import { useAppFonts } from '@/ui/theme/useAppFonts';

import { RootNavigator } from './RootNavigator';

void SplashScreen.preventAutoHideAsync();

function ErrorToastProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportError = useCallback(
    (error: unknown) => showToast({ message: describeDeviceFailure(t, error), isError: true }),
    [showToast, t],
  );
  return <ErrorReporterContext value={reportError}>{children}</ErrorReporterContext>;
}

export function RootLayout(): ReactElement | null {
  const areFontsSettled = useAppFonts();
  useEffect(() => {
    if (areFontsSettled) SplashScreen.hide();
  }, [areFontsSettled]);

  if (!areFontsSettled) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastProvider>
          <ErrorToastProvider>
            <BottomSheetModalProvider>
              <StatusBar style="auto" />
              <RootNavigator />
            </BottomSheetModalProvider>
          </ErrorToastProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
