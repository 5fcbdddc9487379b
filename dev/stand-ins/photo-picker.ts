import exifr from 'exifr';

import { photoPicker as picker, type PhotoPicker, type PickedPhoto } from '@/device/photo-picker';
import type { Exif } from '@/domain/exif';

/** exifr can't open WebP, but reads its EXIF chunk as a TIFF. */
function exifChunkOfWebp(file: ArrayBuffer): ArrayBuffer | undefined {
  const tagAt = (at: number) => new TextDecoder().decode(file.slice(at, at + 4));
  if (tagAt(8) !== 'WEBP') return;
  for (let at = 12, size = 0; at + 8 <= file.byteLength; at += 8 + size + (size % 2)) {
    size = new DataView(file).getUint32(at + 4, true);
    if (tagAt(at) === 'EXIF')
      return file.slice(at + (tagAt(at + 8) === 'Exif' ? 14 : 8), at + 8 + size);
  }
}

async function readExif(uri: string): Promise<Exif> {
  const file = await (await fetch(uri)).arrayBuffer();
  const tags = await exifr.parse(exifChunkOfWebp(file) ?? file, { reviveValues: false });
  return { ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
}

const withExif = async (photo: PickedPhoto) => ({
  ...photo,
  exif: await readExif(photo.uri).catch(() => ({})),
});

/** The real picker, with the EXIF that it gives on a phone and leaves out in a browser. */
export const photoPicker: PhotoPicker = {
  ...picker,
  fromLibrary: async (limit) => Promise.all((await picker.fromLibrary(limit)).map(withExif)),
};
