import type { DetectedCoin } from '@siskin/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { frameCoins } from '@/core/coins/coinFraming';
import type { Size } from '@/core/geometry';
import { LocalPhoto, TYPICAL_PHOTO_ASPECT_RATIO } from '@/ui/photo/LocalPhoto';
import { radii } from '@/ui/theme';

interface CoinViewportProps {
  imagePath: string;
  coins: DetectedCoin[];
  bounds: Size;
  /** Draws on top of the whole photo, once its size on screen is known. */
  renderOverlay: (photoSize: Size) => ReactNode;
}

/** The part of the photo that has coins. */
export function CoinViewport({
  imagePath,
  coins,
  bounds,
  renderOverlay,
}: CoinViewportProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // Removing a coin does not move the photo under the user's finger.
  const [framedCoins] = useState(coins);
  const { viewport, photo } = frameCoins(
    framedCoins,
    aspectRatio ?? TYPICAL_PHOTO_ASPECT_RATIO,
    bounds,
  );
  const { x, y, width, height } = photo;

  return (
    <View style={[styles.viewport, viewport]}>
      <View style={[styles.photo, { left: x, top: y, width, height }]}>
        <LocalPhoto imagePath={imagePath} contentFit="contain" onAspectRatio={setAspectRatio} />
        {aspectRatio !== null && renderOverlay(photo)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.panel },
  photo: { position: 'absolute' },
});
