import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoLibrary } from './PhotoLibrary';

const getPickedUri = (result: ImagePickerResult): string | null => result.assets?.[0]?.uri ?? null;

export const expoPhotoLibrary: PhotoLibrary = {
  // Full quality, because the encoder compresses the photo afterwards.
  pickPhoto: async () =>
    getPickedUri(await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })),
  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`getPendingResultAsync failed with ${result.code}: ${result.message}`);
    }
    return result && getPickedUri(result);
  },
};
