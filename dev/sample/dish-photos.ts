import { JPEG_QUALITY } from '@/domain/photo';

import { drawDish } from './dishes';

export const dishAddress = (dish: number, width = 780, height = 1688) =>
  `data:image/svg+xml,${encodeURIComponent(drawDish(dish, width, height))}`;

export async function photographDish(dish: number, width: number, height: number): Promise<Blob> {
  const drawing = new Image();
  drawing.src = dishAddress(dish, width, height);
  await drawing.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(drawing, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
