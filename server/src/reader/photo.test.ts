import { LIMITS } from '@hoopfed/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { normalizePhoto } from './photo';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

describe('normalizePhoto', () => {
  it('downscales a large PNG to a JPEG within the edge limit', async () => {
    const { photo } = await normalizePhoto(await createImage(2560, 1920).png().toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
  });

  it('does not upscale a small photo', async () => {
    const { photo } = await normalizePhoto(await createImage(400, 300).webp().toBuffer());
    expect(await sharp(photo).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  it('creates a 240 px thumbnail', async () => {
    const { thumbnail } = await normalizePhoto(await createImage(800, 600).jpeg().toBuffer());
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 180 });
  });

  it('applies EXIF orientation 6', async () => {
    const { photo } = await normalizePhoto(
      await createImage(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect(await sharp(photo).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  it('strips GPS tags', async () => {
    const upload = await createImage(400, 300)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 45/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { photo } = await normalizePhoto(upload);
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
  });

  it.each(['jpeg', 'png'] as const)('rejects a truncated %s', async (format) => {
    const upload = await createImage(800, 600).toFormat(format).toBuffer();
    await expect(normalizePhoto(upload.subarray(0, upload.length / 2))).rejects.toMatchObject({
      code: 'invalid_photo',
      message: expect.stringContaining('cut off'),
    });
  });

  it.each([
    ['text', 'chicken and rice'],
    ['an empty file', ''],
  ])('rejects %s', async (_description, content) => {
    await expect(normalizePhoto(Buffer.from(content))).rejects.toMatchObject({
      code: 'invalid_photo',
      message: expect.stringContaining("isn't a photo"),
    });
  });

  it('rejects a vector image', async () => {
    const upload = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');
    await expect(normalizePhoto(upload)).rejects.toMatchObject({ code: 'invalid_photo' });
  });

  it('rejects a file over the byte limit', async () => {
    await expect(normalizePhoto(Buffer.alloc(LIMITS.photoBytes + 1))).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('8 MB'),
    });
  });

  it('rejects an image over the pixel limit', async () => {
    await expect(normalizePhoto(await createImage(5001, 5000).jpeg().toBuffer())).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('25 megapixels'),
    });
  });
});
