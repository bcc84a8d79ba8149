import type { DetectedCoin } from '@siskin/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocalPhoto, TYPICAL_PHOTO_ASPECT_RATIO } from '@/ui/photo/LocalPhoto';
import { cameraPalette, radii } from '@/ui/theme';

const DIAMETER = 80;

/** One coin of the photo, enlarged. */
export function CoinCloseUp({
  imagePath,
  coin,
}: {
  imagePath: string;
  coin: DetectedCoin;
}): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(TYPICAL_PHOTO_ASPECT_RATIO);
  const width = DIAMETER / (2 * coin.radius);
  const height = width / aspectRatio;
  const position = { left: DIAMETER / 2 - coin.x * width, top: DIAMETER / 2 - coin.y * height };

  return (
    <View aria-hidden style={styles.circle}>
      <View style={[styles.photo, position, { width, height }]}>
        <LocalPhoto imagePath={imagePath} onAspectRatio={setAspectRatio} />
      </View>
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: DIAMETER, height: DIAMETER, overflow: 'hidden', borderRadius: radii.round },
  photo: { position: 'absolute' },
  ring: { flex: 1, borderRadius: radii.round, borderWidth: 2, borderColor: cameraPalette.accent },
});
