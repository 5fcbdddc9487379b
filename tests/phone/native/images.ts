import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { IOS, nativeError, offThread, phone, writeTemporary } from './phone';

const open = (uri) => sharp(fs.readFileSync(fileURLToPath(uri))).autoOrient();
const reopen = ({ data, info }) => sharp(data, { raw: info });

async function toBitmap(image) {
  const bitmap = await offThread(image.raw().toBuffer({ resolveWithObject: true }));
  const { width, height } = bitmap.info;
  phone.bitmaps.longestEdge = Math.max(phone.bitmaps.longestEdge, width, height);
  return bitmap;
}

class SharedObject {
  constructor(bitmap) {
    this.bitmap = bitmap;
    phone.bitmaps.held.add(this);
  }
  use() {
    if (!phone.bitmaps.held.has(this)) throw nativeError('ERR_USING_RELEASED_SHARED_OBJECT');
    return this.bitmap;
  }
  release() {
    phone.bitmaps.held.delete(this);
  }
}

class Image extends SharedObject {
  get width() {
    return this.use().info.width;
  }
  get height() {
    return this.use().info.height;
  }
  async saveAsync({ format, compress }) {
    const encoder = reopen(this.use()).toFormat(format, { quality: compress * 100 });
    const bytes = await offThread(encoder.toBuffer());
    if (phone.diskFull && IOS) throw nativeError('ERR_IMAGE_WRITE_FAILED');
    // Android ignores the encoder's failure.
    const written = phone.diskFull ? bytes.subarray(0, bytes.length >> 1) : bytes;
    return { uri: writeTemporary('ImageManipulator', written) };
  }
}

class Context extends SharedObject {
  resize(size) {
    // Given both sides it stretches, and it enlarges a small image.
    this.bitmap = this.use().then((now) => toBitmap(reopen(now).resize({ ...size, fit: 'fill' })));
    return this;
  }
  async renderAsync() {
    return new Image(await this.use());
  }
}

const load = async (source) => (typeof source === 'string' ? toBitmap(open(source)) : source.use());

/** Follows ImageManipulatorModule.swift and .kt. */
export const ExpoImageManipulator = { Context, manipulate: (source) => new Context(load(source)) };

/** Follows ImageLoader.swift and ImageLoadTask.kt. */
export const ExpoImage = {
  Image,
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const fitted = open(uri).resize(maxWidth, maxHeight, {
      fit: 'inside',
      withoutEnlargement: true,
    });
    phone.bitmaps.cachedOnDisk.push(uri);
    return new Image(await toBitmap(fitted));
  },
  clearDiskCache: async () => void (phone.bitmaps.cachedOnDisk = []),
};
