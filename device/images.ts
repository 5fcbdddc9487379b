import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Size } from '@/domain/photo';

export type OpenImage = {
  /** The upright size. */
  size: Size;
  /** Shrinks the image for good, and writes its pixels, with no metadata, to a temporary file. */
  saveJpeg(size: Size, quality: number): Promise<string>;
};

export type Images = {
  /** Decodes an image for the length of `work`, then frees its bitmaps. */
  edit<T>(uri: string, work: (image: OpenImage) => Promise<T>): Promise<T>;
  clearDisplayCaches(): Promise<void>;
};

export const images: Images = {
  async edit(uri, work) {
    const context = ImageManipulator.manipulate(uri);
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
  },

  async clearDisplayCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
