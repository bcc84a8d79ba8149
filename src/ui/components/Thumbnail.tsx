import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, sizes } from '@/ui/theme';

import { Icon } from './Icon';

interface ThumbnailProps {
  uri: string | null;
  /** A catalogue image is shown whole; a user's photo fills the square. */
  source: 'catalogue' | 'photo';
  /** Shown if there is no image or it fails to load. */
  fallbackIcon: LucideIcon;
  size?: number;
}

export function Thumbnail({
  uri,
  source,
  fallbackIcon,
  size = sizes.thumbnail,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isLarge = size > sizes.thumbnail;
  const frameStyle = [styles.frame, isLarge && styles.large, { width: size, height: size }];

  if (uri === null || uri === failedUri) {
    return (
      <View style={frameStyle}>
        <Icon
          icon={fallbackIcon}
          size={isLarge ? 40 : 22}
          color={isLarge ? 'textSecondary' : 'textPrimary'}
        />
      </View>
    );
  }

  const isCatalogue = source === 'catalogue';
  return (
    <View aria-hidden style={[frameStyle, isCatalogue && styles.catalogueFrame]}>
      <Image
        source={uri}
        recyclingKey={uri}
        // A copy of a user's photo in the disk cache would outlive the deletion of its scan.
        cachePolicy={isCatalogue ? 'memory-disk' : 'memory'}
        contentFit={isCatalogue ? 'contain' : 'cover'}
        onError={() => setFailedUri(uri)}
        style={isCatalogue ? styles.catalogueImage : styles.photo}
      />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceMuted,
  },
  large: { borderRadius: radii.panel, borderWidth: 1, borderColor: palette.divider },
  catalogueFrame: {
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.productBackground,
  },
  catalogueImage: { width: '90%', height: '90%' },
  photo: { width: '100%', height: '100%' },
}));
