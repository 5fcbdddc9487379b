import sharp from 'sharp';

const RED = { r: 255, g: 0, b: 0 };
const block = (width, height, background) => ({
  create: { width, height, channels: 4, background },
});

/** A file for the picker: red in its stored top left corner, and blue or transparent elsewhere. */
export async function makePhoto({
  format = 'jpeg',
  width = 400,
  height = 300,
  orientation,
  exif,
  background = 'blue',
} = {}) {
  let image = sharp(block(width, height, background)).composite([
    { input: block(width / 4, height / 4, RED), gravity: 'northwest' },
  ]);
  if (orientation) image = image.withMetadata({ orientation });
  if (exif) image = image.withExifMerge(exif);
  return {
    name: `photo.${format}`,
    mimeType: `image/${format}`,
    buffer: await image.toFormat(format).toBuffer(),
  };
}

export const takenAt = (DateTimeOriginal, OffsetTimeOriginal = '+09:00') => ({
  IFD2: { DateTimeOriginal, OffsetTimeOriginal },
});

/** What a stored photo is, and the nearest pure colour of its top corners. */
export async function inspect(jpeg) {
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  const colourAt = async (left) => {
    const pixel = await sharp(jpeg).extract({ left, top: 4, width: 1, height: 1 }).raw().toBuffer();
    const bits = [...pixel].map((channel) => Number(channel > 200)).join('');
    return { 100: 'red', '001': 'blue', 111: 'white' }[bits];
  };
  return {
    format,
    width,
    height,
    exif,
    topLeft: await colourAt(4),
    topRight: await colourAt(width - 5),
  };
}
