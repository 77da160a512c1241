import { DomainError, LIMITS } from '@hoopfed/core';
import sharp from 'sharp';

const THUMBNAIL_EDGE_PX = 240;
const JPEG_QUALITY = 85;
const PHOTO_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];

const MAX_MEGABYTES = LIMITS.photoBytes / 1024 ** 2;
const MAX_MEGAPIXELS = LIMITS.photoPixelCount / 1_000_000;

interface NormalizedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
}

/** Checks the byte size, format and pixel count from the file header, without decoding pixels. */
async function validateHeader(bytes: Uint8Array): Promise<void> {
  if (bytes.byteLength > LIMITS.photoBytes) {
    throw new DomainError('too_large', `That photo is over ${MAX_MEGABYTES} MB. Pick a smaller one.`);
  }
  const { format, width, height } = await readHeader(bytes);
  if (!PHOTO_FORMATS.includes(format)) {
    throw new DomainError('invalid_photo', "We can't open that kind of image. Use a JPEG, PNG or WebP photo.");
  }
  if (width * height > LIMITS.photoPixelCount) {
    throw new DomainError('too_large', `That photo is over ${MAX_MEGAPIXELS} megapixels. Pick a smaller one.`);
  }
}

async function readHeader(bytes: Uint8Array): Promise<{ format: string; width: number; height: number }> {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    throw new DomainError('invalid_photo', "That file isn't a photo. Use a JPEG, PNG or WebP photo.");
  }
}

/** sharp writes no metadata unless asked to, so the output has no EXIF or GPS tags. */
function resizeToJpeg(bytes: Uint8Array, maxEdgePx: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Converts an upload to an upright JPEG without metadata, and a thumbnail of it. Rejects with a
 * `DomainError` whose code is `invalid_photo` or `too_large`.
 */
export async function normalizePhoto(bytes: Uint8Array): Promise<NormalizedPhoto> {
  await validateHeader(bytes);
  const [photo, thumbnail] = await Promise.all([
    resizeToJpeg(bytes, LIMITS.photoEdgePx),
    resizeToJpeg(bytes, THUMBNAIL_EDGE_PX),
  ]).catch(() => {
    throw new DomainError('invalid_photo', 'That photo is cut off or damaged. Take it again or pick another one.');
  });
  return { photo, thumbnail };
}
