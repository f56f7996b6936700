// expo-image-manipulator resamples in JavaScript here, which freezes the page for every photo.
import { JPEG_QUALITY, uploadSize } from './photoSize';

export async function compressPhoto(uri) {
  const bitmap = await createImageBitmap(await asFormFile(uri));
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn a logo's background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export const asFormFile = async (uri) => (await fetch(uri)).blob();
