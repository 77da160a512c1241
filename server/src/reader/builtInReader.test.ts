import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { loadFoodTable } from '../foods/foodTable';
import { createBuiltInReader } from './builtInReader';
import { normalizePhoto } from './photo';

const reader = createBuiltInReader({ foods: loadFoodTable(), workerCount: 1 });
afterAll(() => reader.close());

async function readImage(image) {
  const { photo } = await normalizePhoto(await image.png().toBuffer());
  return reader.readPlate(photo);
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gainsboro' } });
}

describe('createBuiltInReader', () => {
  it.each([
    ['a blank photo', createBlankImage(640, 480)],
    ['a blank grayscale photo', createBlankImage(640, 480).toColorspace('b-w')],
    ['a photo one pixel tall', createBlankImage(1280, 1)],
  ])('finds no food in %s', async (_description, image) => {
    expect(await readImage(image)).toEqual({ items: [] });
  });
});
