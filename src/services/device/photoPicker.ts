import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PhotoPicker {
  /** Returns the URI of a temporary copy, or null if the user cancels. Needs no permission. */
  pickPhoto(): Promise<string | null>;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
};
