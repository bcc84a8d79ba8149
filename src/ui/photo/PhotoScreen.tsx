import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Scan } from '@/core/scans/scanSchema';
import { IconButton } from '@/ui/components/IconButton';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { Typography } from '@/ui/components/Typography';
import { goBack } from '@/ui/navigation';
import { NotFoundScreen } from '@/ui/root/NotFoundScreen';
import {
  MAX_OVERLAY_FONT_SCALE,
  PaletteContext,
  cameraPalette,
  overlayColors,
  radii,
  spacing,
} from '@/ui/theme';

import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoScreen({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const imagePaths =
    scan.kind === 'text' ? scan.pages.map((page) => page.imagePath) : [scan.imagePath];
  const imagePath = imagePaths[pageIndex];
  if (!imagePath) return <NotFoundScreen reason="unknownRoute" />;

  return (
    <PaletteContext value={cameraPalette}>
      <StatusBar style="light" />
      <ZoomablePhoto key={imagePath} imagePath={imagePath} />
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <OverlayButton icon={X} label={t('common.close')} onPress={goBack} />
      </View>
      {imagePaths.length > 1 && (
        <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon={ChevronLeft}
            label={t('photo.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Typography variant="button" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {t('photo.pageTitle', { current: pageIndex + 1, total: imagePaths.length })}
          </Typography>
          <IconButton
            icon={ChevronRight}
            label={t('photo.nextPage')}
            isDisabled={pageIndex === imagePaths.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: spacing.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: overlayColors.outline,
    backgroundColor: overlayColors.control,
  },
});
