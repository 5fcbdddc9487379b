import { Image, type ImageRef as LoadedImage } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Size } from '@/domain/photo';

export type OpenImage = {
  /** The upright size. */
  size: Size;
  /** Shrinks the image for good, and writes its pixels, with no metadata, to a temporary file. */
  saveJpeg(size: Size, quality: number): Promise<string>;
};

type Work<T> = (image: OpenImage) => Promise<T>;

export type Images = {
  /**
   * Decodes an image for the length of `work`, then frees its bitmaps. On a phone a `huge` one is
   * shrunk as it is decoded, and `work` sees that smaller size.
   */
  edit<T>(uri: string, work: Work<T>, options?: { huge?: boolean }): Promise<T>;
  clearDisplayCaches(): Promise<void>;
};

// Twice a stored photo, and 41 MB at most. Decoded whole, 200 megapixels take 800 MB.
const HUGE_IMAGE_LIMIT = { maxWidth: 3200, maxHeight: 3200 };

async function edit<T>(source: string | LoadedImage, work: Work<T>): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  const bitmaps: ImageRef[] = [];
  const render = async () => {
    const bitmap = await context.renderAsync();
    bitmaps.push(bitmap);
    return bitmap;
  };
  try {
    let current = await render();
    return await work({
      size: { width: current.width, height: current.height },
      async saveJpeg(size, quality) {
        if (size.width !== current.width || size.height !== current.height) {
          context.resize(size);
          current = await render();
        }
        return (await current.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      },
    });
  } finally {
    [context, ...bitmaps].forEach((native) => native.release());
  }
}

async function editHuge<T>(uri: string, work: Work<T>): Promise<T> {
  const shrunk = await Image.loadAsync(uri, HUGE_IMAGE_LIMIT);
  try {
    return await edit(shrunk, work);
  } finally {
    shrunk.release();
    // `loadAsync` always caches on disk, where the copy would outlive a deleted meal.
    await Image.clearDiskCache();
  }
}

export const images: Images = {
  edit: (uri, work, options) => (options?.huge ? editHuge(uri, work) : edit(uri, work)),

  async clearDisplayCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
