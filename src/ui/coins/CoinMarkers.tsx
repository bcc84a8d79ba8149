import { DENOMINATIONS } from '@siskin/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFaceValue } from '@/core/coins/denominationLabels';
import type { Size } from '@/core/geometry';
import type { CoinScan } from '@/core/scans/scanSchema';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { cameraPalette, overlayColors, radii, spacing } from '@/ui/theme';

/** The label of a smaller ring is smaller too, and covers the coin in place of hanging below it. */
const MIN_LARGE_DIAMETER = 44;
const LABEL_BOX_WIDTH = 60;

interface CoinMarkersProps {
  scan: CoinScan;
  photoSize: Size;
  onSelect: (coinIndex: number) => void;
}

export function CoinMarkers({ scan, photoSize, onSelect }: CoinMarkersProps): ReactElement[] {
  const { t } = useTranslation();

  return scan.coins.map(({ x, y, radius, valueMinor }, index) => {
    const diameter = 2 * radius * photoSize.width;
    const isLarge = diameter >= MIN_LARGE_DIAMETER;
    const entry = DENOMINATIONS[scan.currency].find(
      (candidate) => candidate.valueMinor === valueMinor,
    );
    const faceValue = entry ? formatFaceValue(entry.valueMinor, scan.currency) : '?';
    const position = {
      left: x * photoSize.width - diameter / 2,
      top: y * photoSize.height - diameter / 2,
      width: diameter,
      height: diameter,
    };

    return (
      <Touchable
        key={`${x} ${y}`}
        aria-label={t('coins.markerLabel', {
          position: index + 1,
          faceValue,
          denomination: entry?.denomination ?? t('coins.unrecognised'),
        })}
        hitSlop={spacing.xs}
        onPress={() => onSelect(index)}
        style={[styles.ring, !entry && styles.unrecognisedRing, position]}
      >
        <View style={[styles.labelBox, isLarge && styles.hangingLabelBox]}>
          <Typography
            variant="badge"
            color="onAccent"
            allowFontScaling={false}
            style={[
              styles.label,
              !isLarge && styles.smallLabel,
              !entry && styles.unrecognisedLabel,
            ]}
          >
            {faceValue}
          </Typography>
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: cameraPalette.accent,
  },
  unrecognisedRing: { borderColor: overlayColors.white, borderStyle: 'dashed' },
  labelBox: {
    position: 'absolute',
    width: LABEL_BOX_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hangingLabelBox: { bottom: -10 },
  label: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: cameraPalette.accent,
  },
  smallLabel: { paddingHorizontal: 2, fontSize: 10, lineHeight: 12 },
  unrecognisedLabel: { backgroundColor: overlayColors.white },
});
