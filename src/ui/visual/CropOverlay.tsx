import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Rectangle, Size } from '@/core/geometry';
import { moveCropCorner, moveCropRegion, type CropCorner } from '@/core/visual/cropRegion';
import { cameraPalette, overlayColors, radii, sizes } from '@/ui/theme';

type RegionChange = (region: Rectangle, offsetX: number, offsetY: number) => Rectangle;

const CORNERS: CropCorner[] = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: false, isTop: false },
];

const STEP = 0.1;
const LOWER_RIGHT = { isLeft: false, isTop: false };

/** What a screen reader offers in place of dragging. */
const ACCESSIBLE_CHANGES = {
  left: (region: Rectangle) => moveCropRegion(region, -STEP, 0),
  right: (region: Rectangle) => moveCropRegion(region, STEP, 0),
  up: (region: Rectangle) => moveCropRegion(region, 0, -STEP),
  down: (region: Rectangle) => moveCropRegion(region, 0, STEP),
  enlarge: (region: Rectangle) => moveCropCorner(region, LOWER_RIGHT, STEP, STEP),
  shrink: (region: Rectangle) => moveCropCorner(region, LOWER_RIGHT, -STEP, -STEP),
};
type ChangeName = keyof typeof ACCESSIBLE_CHANGES;

interface CropOverlayProps {
  photoSize: Size;
  /** In fractions of the photo's size. */
  region: Rectangle;
  onChange: (update: (region: Rectangle) => Rectangle) => void;
}

export function CropOverlay({ photoSize, region, onChange }: CropOverlayProps): ReactElement {
  const { t } = useTranslation();
  const left = region.x * photoSize.width;
  const top = region.y * photoSize.height;
  const width = region.width * photoSize.width;
  const height = region.height * photoSize.height;

  function createDrag(changeRegion: RegionChange): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) =>
          changeRegion(current, changeX / photoSize.width, changeY / photoSize.height),
        ),
      );
  }

  const scrimBorders = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: photoSize.width - left - width,
    borderBottomWidth: photoSize.height - top - height,
  };

  return (
    <>
      <View style={[styles.scrim, scrimBorders]} />
      <GestureDetector gesture={createDrag(moveCropRegion)}>
        <View
          accessible
          role="img"
          aria-label={t('visual.crop.region')}
          accessibilityActions={(Object.keys(ACCESSIBLE_CHANGES) as ChangeName[]).map((name) => ({
            name,
            label: t(`visual.crop.actions.${name}`),
          }))}
          onAccessibilityAction={(event) =>
            onChange(ACCESSIBLE_CHANGES[event.nativeEvent.actionName as ChangeName])
          }
          style={[styles.region, { left, top, width, height }]}
        />
      </GestureDetector>
      {CORNERS.map((corner, index) => (
        <GestureDetector
          key={index}
          gesture={createDrag((current, offsetX, offsetY) =>
            moveCropCorner(current, corner, offsetX, offsetY),
          )}
        >
          <View
            collapsable={false}
            style={[
              styles.handle,
              { left: corner.isLeft ? left : left + width, top: corner.isTop ? top : top + height },
            ]}
          >
            <View style={styles.handleDot} />
          </View>
        </GestureDetector>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    borderColor: overlayColors.scrim,
    pointerEvents: 'none',
  },
  region: { position: 'absolute', borderWidth: 2, borderColor: cameraPalette.accent },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleDot: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: cameraPalette.onAccent,
    backgroundColor: cameraPalette.accent,
  },
});
