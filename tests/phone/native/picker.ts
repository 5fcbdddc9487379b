import { IOS, offThread, phone, writeTemporary } from './phone';
import { picture } from './pictures';

// ImageUtils.swift gives a size and a hemisphere. ImageExporter.kt gives a signed value as well.
const gpsTags = ({ lat, lng }) => ({
  GPSLatitude: IOS ? Math.abs(lat) : lat,
  GPSLatitudeRef: lat < 0 ? 'S' : 'N',
  GPSLongitude: IOS ? Math.abs(lng) : lng,
  GPSLongitudeRef: lng < 0 ? 'W' : 'E',
});

async function assetOf({ unreadable, damaged, exif, place, ...shape }, options) {
  // What the patched picker gives for an item that it can't fetch.
  if (unreadable) return { uri: '', width: 0, height: 0, fileSize: null, exif: null };
  const { width = 600, height = 800, format } = shape;
  const bytes = damaged ? Buffer.from('not a photo') : await offThread(picture(shape));
  return {
    uri: writeTemporary('ImagePicker', bytes, format),
    width,
    height,
    fileSize: bytes.length,
    exif: options.exif ? { ...exif, ...(place && gpsTags(place)) } : null,
  };
}

async function resultOf(items, options) {
  if (items.length === 0) return { canceled: true, assets: null };
  const assets = await Promise.all(items.map((item) => assetOf(item, options)));
  return { canceled: false, assets };
}

function launch(options) {
  phone.picker.launches.push(options);
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  return resultOf(phone.picker.chosen.splice(0).slice(0, limit), options);
}

async function getPendingResultAsync() {
  const { pending } = phone.picker;
  phone.picker.pending = null;
  return pending && resultOf(pending, { exif: true });
}

export const ExponentImagePicker = {
  launchImageLibraryAsync: launch,
  launchCameraAsync: launch,
  ...(!IOS && { getPendingResultAsync }),
};
