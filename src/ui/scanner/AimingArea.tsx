import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { Rectangle } from '@/core/geometry';
import { getAimingFrame, getCodeFrame } from '@/core/scanner/scanFrame';
import { Typography } from '@/ui/components/Typography';
import { MAX_OVERLAY_FONT_SCALE, overlayColors, radii, spacing } from '@/ui/theme';

import { ScanCorners } from './ScanCorners';
import { FRAME_ASPECT_RATIOS, type ScanMode } from './scanModes';

export interface Detection {
  /** In screen coordinates; null if the camera reported none. */
  bounds: Rectangle | null;
}

interface AimingAreaProps {
  mode: ScanMode;
  detection: Detection | null;
}

/** The hint and the corners. Its parent fills the screen, so layouts are in screen coordinates. */
export function AimingArea({ mode, detection }: AimingAreaProps): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const [freeArea, setFreeArea] = useState<Rectangle | null>(null);
  const codeFrame = detection?.bounds ? getCodeFrame(detection.bounds, screen) : null;
  const frame = codeFrame ?? (freeArea && getAimingFrame(freeArea, FRAME_ASPECT_RATIOS[mode]));

  return (
    <>
      <View style={[styles.hint, detection && styles.hidden]}>
        <Typography
          variant="button"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          style={styles.hintText}
        >
          {t(`scanner.hints.${mode}`)}
        </Typography>
      </View>
      <View onLayout={(event) => setFreeArea(event.nativeEvent.layout)} style={styles.freeArea} />
      {frame && <ScanCorners frame={frame} isDetected={detection !== null} />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    marginTop: spacing.lg,
    marginHorizontal: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: overlayColors.outline,
    backgroundColor: overlayColors.control,
    pointerEvents: 'none',
  },
  hintText: { textAlign: 'center' },
  hidden: { opacity: 0 },
  freeArea: { flex: 1, pointerEvents: 'none' },
});
