import type { Device } from '@/device/device';
import type { OpenImage } from '@/device/images';
import {
  isWholeJpeg,
  JPEG_QUALITY,
  photoPaths,
  photoSize,
  thumbnailSize,
  type Size,
} from '@/domain/photo';

import type { RightOfWay } from './right-of-way';

/** The source could not be decoded, as against a result that could not be stored. */
export class UnreadablePhotoError extends Error {}

/** Writes a photo's 1600 px file and its thumbnail, and reads each back to check it. */
export function createPhotoPrinter(
  { files, images }: Pick<Device, 'files' | 'images'>,
  { giveWay }: RightOfWay,
) {
  async function verify(path: string) {
    if (!isWholeJpeg(await files.read(path))) throw new Error(`${path} was cut short`);
  }

  async function print(image: OpenImage, size: Size, path: string) {
    await giveWay();
    const temporary = await image.saveJpeg(size, JPEG_QUALITY);
    try {
      await files.keep(temporary, path);
    } finally {
      await files.discard(temporary);
    }
    await verify(path);
  }

  async function decode(uri: string, huge: boolean, work: (image: OpenImage) => Promise<void>) {
    let decoded = false;
    function onDecoded(image: OpenImage) {
      decoded = true;
      return work(image);
    }
    await giveWay();
    try {
      await images.edit(uri, onDecoded, { huge });
    } catch (cause) {
      throw decoded ? cause : new UnreadablePhotoError('The photo is unreadable', { cause });
    }
  }

  return {
    fromSource: (photoId: string, sourceUri: string, { huge = false } = {}) =>
      decode(sourceUri, huge, async (image) => {
        const paths = photoPaths(photoId);
        const size = photoSize(image.size);
        await print(image, size, paths.photo);
        await print(image, thumbnailSize(size), paths.thumbnail);
      }),

    /** Keeps another device's finished photo byte for byte. */
    async fromFinished(photoId: string, jpeg: Uint8Array<ArrayBuffer>) {
      const paths = photoPaths(photoId);
      await files.write(paths.photo, jpeg);
      const written = await files.read(paths.photo);
      if (written.length !== jpeg.length) throw new Error(`${paths.photo} was cut short`);
      await decode(files.uri(paths.photo), false, (image) =>
        print(image, thumbnailSize(image.size), paths.thumbnail),
      );
    },
  };
}
