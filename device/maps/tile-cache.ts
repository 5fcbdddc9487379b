import { Directory, File, Paths } from 'expo-file-system';

import { DAY_MS } from '@/domain/local-time';

// Mapbox allows a device to keep tiles for 30 days.
const MAX_AGE_MS = 30 * DAY_MS;
const LARGEST_ERROR_BYTES = 2048;
const IMAGE_FIRST_BYTES = [0x89, 0xff, 0x52]; // PNG, JPEG, WebP

const root = () => new Directory(Paths.cache, 'map-tiles');

/** A plain path, one for each style, since the library names files by position alone. */
export const tileCachePath = (style: string) =>
  decodeURI(new Directory(root(), style.replace(/\W/g, '-')).uri.replace('file://', ''));

// iOS stores an error's body as if it were a tile.
const isErrorBody = (file: File) =>
  file.size < LARGEST_ERROR_BYTES && !IMAGE_FIRST_BYTES.includes(file.bytesSync()[0] ?? 0);

async function prune(folder: Directory) {
  // These calls block, so the screen gets a turn between folders.
  await new Promise((resolve) => setTimeout(resolve, 20));
  for (const item of folder.exists ? folder.list() : []) {
    if (!(item instanceof File)) await prune(item);
    else if (Date.now() - (item.lastModified ?? 0) > MAX_AGE_MS || isErrorBody(item)) item.delete();
  }
}

/** react-native-maps writes tiles, but never removes any. */
export const tileCache = {
  prune: () => prune(root()),
  async clear() {
    if (root().exists) root().delete();
  },
};
