import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, uploadSize } from './photoSize';

/** Any image that the phone can open, HEIC included, as an upright JPEG of upload size. */
export async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    // The picker's own width and height may be those from before the EXIF rotation.
    images.push(await context.renderAsync());
    images.push(await context.resize(uploadSize(images[0])).renderAsync());
    return await images[1].saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    [context, ...images].forEach((shared) => shared.release());
  }
}

/** What `FormData` takes as a file. */
export const asFormFile = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
