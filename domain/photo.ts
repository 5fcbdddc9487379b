import type { MealPhoto, PhotoState } from './meal';

export type Size = { width: number; height: number };

export const JPEG_QUALITY = 0.8;
export const MAX_PICKED_PHOTOS = 50;
export const MAX_SOURCE_MEGABYTES = 100;
export const MAX_SOURCE_MEGAPIXELS = 250;

const PHOTO_LONG_EDGE = 1600;
// Lists crop to a square, so the short edge decides how sharp a thumbnail looks.
const THUMBNAIL_SHORT_EDGE = 270;

export const ORIGINALS_FOLDER = 'originals';

/** Every file that a photo can have, relative to the app's storage. */
export const photoPaths = (photoId: string) => ({
  original: `${ORIGINALS_FOLDER}/${photoId}.jpg`,
  photo: `photos/${photoId}.jpg`,
  thumbnail: `thumbnails/${photoId}.jpg`,
});

export function mealPhoto(photoId: string, photoState: PhotoState): MealPhoto {
  const { original, photo } = photoPaths(photoId);
  return { photoId, photoState, photoLocalUri: photoState === 'original' ? original : photo };
}

/** The file to show: the camera's own until it is resized, and none until it is fetched. */
export function visiblePath(photo: MealPhoto, size: 'photo' | 'thumbnail'): string | null {
  if (photo.photoState === 'remote') return null;
  return photo.photoState === 'ready' ? photoPaths(photo.photoId)[size] : photo.photoLocalUri;
}

function shrink({ width, height }: Size, scale: number): Size {
  const fit = (edge: number) => Math.max(1, Math.round(edge * Math.min(1, scale)));
  return { width: fit(width), height: fit(height) };
}

export const photoSize = (source: Size) =>
  shrink(source, PHOTO_LONG_EDGE / Math.max(source.width, source.height));

export const thumbnailSize = (photo: Size) =>
  shrink(photo, THUMBNAIL_SHORT_EDGE / Math.min(photo.width, photo.height));

export const isTooLarge = ({ width, height, bytes }: Size & { bytes: number }) =>
  bytes > MAX_SOURCE_MEGABYTES * 1e6 || width * height > MAX_SOURCE_MEGAPIXELS * 1e6;

/** Too large for a phone to decode whole. */
export const isHuge = ({ width, height }: Size) => width * height > 30e6;

/** A full disk can cut a JPEG short behind a call that succeeded. */
export const isWholeJpeg = (bytes: Uint8Array) =>
  bytes[0] === 0xff &&
  bytes[1] === 0xd8 &&
  bytes[bytes.length - 2] === 0xff &&
  bytes[bytes.length - 1] === 0xd9;
