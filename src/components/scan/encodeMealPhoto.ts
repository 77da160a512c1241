import { DomainError, LIMITS } from '@hoopfed/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

function isOversized({ width, height }: Photo): boolean {
  return Math.max(width, height) > LIMITS.photoEdgePx;
}

async function resizeToJpeg(photo: Photo): Promise<Photo> {
  const context = ImageManipulator.manipulate(photo.uri);
  if (isOversized(photo)) {
    context.resize(photo.width >= photo.height ? { width: LIMITS.photoEdgePx } : { height: LIMITS.photoEdgePx });
  }
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    context.release();
    image.release();
  }
}

/**
 * Resolves with the URI of an upright JPEG whose longer edge is at most `LIMITS.photoEdgePx`. Rejects with a
 * `DomainError` if the platform cannot decode `photo`.
 */
export async function encodeMealPhoto(photo: Photo): Promise<string> {
  try {
    const jpeg = await resizeToJpeg(photo);
    // The picker can report a size of 0, or the size before EXIF rotation. The size of `jpeg` is exact.
    return isOversized(jpeg) ? (await resizeToJpeg(jpeg)).uri : jpeg.uri;
  } catch {
    throw new DomainError('invalid_photo', 'Couldn’t open that photo. Take a new one or pick another.');
  }
}
