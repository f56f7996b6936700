import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS, Refusal } from '@ilson/domain';
import sharp from 'sharp';

/** A 50-megapixel camera's full frame. The app sends four megapixels at most. */
const MAX_PIXELS = 8192 * 6144;
const THUMB_EDGE = 480;

// Judged by the first bytes, so that no other decoder (SVG, TIFF…) ever sees an upload.
// eslint-disable-next-line no-control-regex
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;

// No upload is seen twice, so a cache would only hold memory.
sharp.cache(false);

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

/** Any accepted file as two upright JPEGs with no metadata: `{full, thumb, width, height}`. */
export async function normalisePhoto(file) {
  const firstBytes = await buffer(createReadStream(file, { end: 11 }));
  if (!JPEG_PNG_OR_WEBP.test(firstBytes.toString('latin1'))) throw new Refusal('not_an_image');
  try {
    // `error` refuses truncated files, and lets by the harmless warnings that some cameras cause.
    const { data: full, info } = await sharp(file, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_PIXELS,
    })
      .resize(within(LIMITS.photoEdge))
      .flatten({ background: 'white' })
      .jpeg({ quality: 84 })
      .toBuffer({ resolveWithObject: true });
    const thumb = await sharp(full).resize(within(THUMB_EDGE)).jpeg({ quality: 76 }).toBuffer();
    return { full, thumb, width: info.width, height: info.height };
  } catch (error) {
    throw new Refusal(/pixel limit/.test(error.message) ? 'too_many_pixels' : 'not_an_image');
  }
}
