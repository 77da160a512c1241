import { range } from 'es-toolkit';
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

/** Draws shaded green circles in a spiral around `centerX`, on a plate in a 640 x 480 image. */
function drawPeas(centerX) {
  const peas = range(150).map((index) => {
    const distance = 11 * Math.sqrt(index);
    const angle = 2.4 * index;
    return `<circle cx="${centerX + distance * Math.cos(angle)}" cy="${240 + distance * Math.sin(angle)}" r="11"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <radialGradient id="pea" fx="0.3" fy="0.3">
      <stop stop-color="#b5dd6a"/><stop offset="1" stop-color="#2f6b12"/>
    </radialGradient>
    <rect width="640" height="480" fill="sienna"/>
    <circle cx="320" cy="240" r="310" fill="whitesmoke"/>
    <g fill="url(#pea)">${peas.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

describe('createBuiltInReader', () => {
  it('recognizes a drawing of peas', async () => {
    const { items } = await readImage(drawPeas(320));
    expect(items).toMatchObject([{ foodId: 'peas' }]);
  });

  it.each([190, 450])('places the label on a food at x = %i px', async (centerX) => {
    const { items } = await readImage(drawPeas(centerX));
    expect(Math.abs(items[0].labelPosition.x - centerX / 640)).toBeLessThan(0.1);
  });

  it.each([
    ['a blank photo', createBlankImage(640, 480)],
    ['a blank grayscale photo', createBlankImage(640, 480).toColorspace('b-w')],
    ['a photo one pixel tall', createBlankImage(1280, 1)],
  ])('finds no food in %s', async (_description, image) => {
    expect(await readImage(image)).toEqual({ items: [] });
  });
});
