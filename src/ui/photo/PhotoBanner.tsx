import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { PhotoScan } from '@/core/scans/newScan';
import { Touchable } from '@/ui/components/Touchable';
import { openScanTool } from '@/ui/navigation';
import { createStylesHook, radii, spacing } from '@/ui/theme';

import { LocalPhoto } from './LocalPhoto';

const HEIGHT_FRACTION = 0.28;

/** The photo at the top of a result. It opens full screen; `children` sit in its lower corner. */
export function PhotoBanner({
  scan,
  children,
}: PropsWithChildren<{ scan: PhotoScan }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const croppedPath = scan.kind === 'visual' ? scan.croppedImagePath : null;
  const imagePath = croppedPath ?? scan.imagePath;

  return (
    <View style={[styles.banner, { height }]}>
      <Touchable
        aria-label={t('photo.open')}
        onPress={() => openScanTool(scan.id, 'photo')}
        style={StyleSheet.absoluteFill}
      >
        {imagePath !== null && (
          <LocalPhoto imagePath={imagePath} contentFit={croppedPath ? 'contain' : 'cover'} />
        )}
      </Touchable>
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: palette.divider },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
