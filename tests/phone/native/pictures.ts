import sharp from 'sharp';

const RED_OVER_BLUE = Buffer.from([255, 0, 0, 0, 0, 255]);
const TURN_CLOCKWISE = 6;
const drawn = new Map();

/** A picture that is red above and blue below. `turned` stores it on its side, under an EXIF tag. */
export function picture({ width = 600, height = 800, turned = false, format = 'jpeg' } = {}) {
  const key = [width, height, turned, format].join();
  if (!drawn.has(key)) {
    const image = sharp(RED_OVER_BLUE, {
      raw: { width: turned ? 2 : 1, height: turned ? 1 : 2, channels: 3 },
    }).resize(turned ? height : width, turned ? width : height, { fit: 'fill', kernel: 'nearest' });
    if (turned) image.withMetadata({ orientation: TURN_CLOCKWISE });
    drawn.set(key, image.toFormat(format).toBuffer());
  }
  return drawn.get(key);
}

/** What a file holds, by its pixels alone. */
export async function inspect(file) {
  const { format, width, height, exif } = await sharp(file).metadata();
  const reds = await sharp(file).resize(2, 2, { fit: 'fill' }).extractChannel(0).raw().toBuffer();
  const upright = [...reds].every((red, corner) => red > 128 === corner < 2);
  return { format, width, height, upright, hasExif: exif !== undefined };
}
