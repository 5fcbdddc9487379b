import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { Exif } from '@/domain/exif';
import type { Size } from '@/domain/photo';

/** A temporary copy of the user's photo, in whatever format it had. */
export type PickedPhoto = Size & { uri: string; bytes: number; exif: Exif };

/** Each call gives no photos if the user cancels. */
export type PhotoPicker = {
  fromLibrary(limit: number): Promise<PickedPhoto[]>;
  /** The system's own camera screen. */
  fromCamera(): Promise<PickedPhoto[]>;
  /** A pick that finished after Android had destroyed the app's activity. */
  interrupted(): Promise<PickedPhoto[]>;
};

function photosOf(assets: ImagePickerAsset[] | null): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height, fileSize, exif }) => ({
    uri,
    width,
    height,
    bytes: fileSize ?? 0,
    exif: exif ?? {},
  }));
}

export const photoPicker: PhotoPicker = {
  async fromLibrary(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: limit > 1,
      exif: true,
    });
    return photosOf(assets);
  },

  fromCamera: async () => photosOf((await launchCameraAsync({ mediaTypes: ['images'] })).assets),

  async interrupted() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? photosOf(result.assets) : [];
  },
};
