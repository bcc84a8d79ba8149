import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '@/providers/DependenciesProvider';

/** For the layout until a photo has loaded. */
export const TYPICAL_PHOTO_ASPECT_RATIO = 3 / 4;

interface LocalPhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  imagePath: string;
  onAspectRatio?: (aspectRatio: number) => void;
}

/** A scan's photo, filling its parent. */
export function LocalPhoto({
  imagePath,
  onAspectRatio,
  ...imageProps
}: LocalPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  return (
    <Image
      accessibilityLabel={t('photo.label')}
      source={fileStore.resolveUri(imagePath)}
      // A copy in the disk cache would outlive the deletion of the scan.
      cachePolicy="memory"
      onLoad={({ source }) => onAspectRatio?.(source.width / source.height)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
