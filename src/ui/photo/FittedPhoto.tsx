import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { fitAspectRatio, type Size } from '@/core/geometry';

import { LocalPhoto, TYPICAL_PHOTO_ASPECT_RATIO } from './LocalPhoto';

interface FittedPhotoProps {
  imagePath: string;
  bounds: Size;
  /** Draws on top of the photo, once its size on screen is known. */
  renderOverlay: (size: Size) => ReactNode;
}

/** Shows a whole photo as large as fits in `bounds`. */
export function FittedPhoto({ imagePath, bounds, renderOverlay }: FittedPhotoProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const size = fitAspectRatio(aspectRatio ?? TYPICAL_PHOTO_ASPECT_RATIO, bounds);
  return (
    <View style={size}>
      <LocalPhoto imagePath={imagePath} contentFit="contain" onAspectRatio={setAspectRatio} />
      {aspectRatio !== null && renderOverlay(size)}
    </View>
  );
}
