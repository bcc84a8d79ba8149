import { File } from 'expo-file-system';
import { Image } from 'expo-image';

/** The catalogue images that were downloaded for display. */
export interface ImageCache {
  removeImage(url: string): Promise<void>;
  removeAllImages(): Promise<void>;
}

export const nativeImageCache: ImageCache = {
  async removeImage(url) {
    const cachePath = await Image.getCachePathAsync(url);
    if (cachePath !== null) new File(`file://${cachePath}`).delete();
  },
  async removeAllImages() {
    await Image.clearDiskCache();
  },
};
