import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cameraPalette, darkPalette, textStyles, usePalette } from '@/ui/theme';

const FULL_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: cameraPalette.background },
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const baseTheme = palette === darkPalette ? DarkTheme : DefaultTheme;
  const colors = {
    ...baseTheme.colors,
    background: palette.background,
    card: palette.background,
    text: palette.textPrimary,
    primary: palette.primary,
  };
  const { fontFamily, fontSize } = textStyles.rowTitle;

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <Stack
        screenOptions={{
          title: '',
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('common.back'),
          headerShadowVisible: false,
          headerTintColor: palette.textPrimary,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily, fontSize, fontWeight: '400' },
        }}
      >
        <Stack.Screen
          name="index"
          options={{ ...FULL_SCREEN_OPTIONS, title: t('scanner.title') }}
        />
        <Stack.Screen name="capture" options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen
          name="scan/[id]/photo"
          options={{ ...FULL_SCREEN_OPTIONS, animation: 'fade' }}
        />
        {/* The back gesture would take the drags that move the crop's corners. */}
        <Stack.Screen
          name="scan/[id]/crop"
          options={{ title: t('visual.crop.title'), gestureEnabled: false }}
        />
        <Stack.Screen name="scan/[id]/pdf" options={{ title: t('pdf.title') }} />
        <Stack.Screen name="type-barcode" options={{ title: t('scanner.typing.title') }} />
      </Stack>
    </ThemeProvider>
  );
}
