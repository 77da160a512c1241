import { describe, expect, it } from 'vitest';

import { startFakeModelServer } from '../../../test/support/fakeModelServer';
import { loadFoodTable } from '../foods/foodTable';
import { createModelServerReader } from './modelServerReader';

const PHOTO = Buffer.from('photo bytes');
const FALLBACK_READING = { items: [{ foodId: 'banana', grams: 120 }] };
const fallback = { readPlate: async () => FALLBACK_READING, close: async () => {} };

function createReply(...items) {
  const defaults = { grams: 200, xPercent: 25, yPercent: 60, isUncertain: false };
  return { items: items.map((item) => ({ ...defaults, ...item })), tip: 'Add a glass of milk tonight.' };
}

async function readPlate(handleRequest, options = {}) {
  const { modelServer, requests } = await startFakeModelServer(handleRequest, options);
  const reading = await createModelServerReader({ modelServer, foods: loadFoodTable(), fallback }).readPlate(PHOTO);
  return { reading, requests };
}

describe('createModelServerReader', () => {
  it('sends the photo as a data URI', async () => {
    const { requests } = await readPlate(() => createReply());
    expect(requests[0].messages[0].content[1].image_url.url).toBe(`data:image/jpeg;base64,${PHOTO.toString('base64')}`);
  });

  it('resolves a name through the food search', async () => {
    const { reading } = await readPlate(() => createReply({ name: 'Chicken Burritos' }));
    expect(reading.items).toMatchObject([
      { foodId: 'chicken-burrito', grams: 200, labelPosition: { x: 0.25, y: 0.6 } },
    ]);
  });

  it('offers the next four search results as alternatives', async () => {
    const { reading } = await readPlate(() => createReply({ name: 'pizza' }));
    expect(reading.items[0].alternativeFoodIds).toEqual(Array(4).fill(expect.stringContaining('pizza')));
  });

  it("discards the model's macros", async () => {
    const { reading } = await readPlate(() => createReply({ name: 'oatmeal', kcal: 9999 }));
    expect(reading.items[0].foodId).toBe('oatmeal');
    expect(reading.items[0]).not.toHaveProperty('kcal');
  });

  it('merges items that resolve to one food', async () => {
    const { reading } = await readPlate(() => createReply({ name: 'apple' }, { name: 'apples', grams: 100 }));
    expect(reading.items).toMatchObject([{ foodId: 'apple', grams: 300 }]);
  });

  it('omits a name that matches no food', async () => {
    const { reading } = await readPlate(() => createReply({ name: 'zzqx' }, { name: 'apple' }));
    expect(reading.items).toMatchObject([{ foodId: 'apple' }]);
  });

  it('returns the suggested tip', async () => {
    const { reading } = await readPlate(() => createReply({ name: 'apple' }));
    expect(reading.suggestedTip).toBe('Add a glass of milk tonight.');
  });

  it('returns no items when the model sees no food', async () => {
    const { reading } = await readPlate(() => createReply());
    expect(reading).toEqual({ items: [] });
  });

  it.each([
    ['an HTTP error', new Response('', { status: 500 })],
    ['text that is not JSON', 'It looks delicious.'],
    ['negative grams', createReply({ name: 'apple', grams: -5 })],
    ['only unknown names', createReply({ name: 'zzqx' })],
  ])('uses the fallback reader after %s', async (_description, reply) => {
    const { reading } = await readPlate(() => reply);
    expect(reading).toBe(FALLBACK_READING);
  });

  it('uses the fallback reader after a timeout', async () => {
    const { reading } = await readPlate(() => new Promise(() => {}), { timeoutMs: 50 });
    expect(reading).toBe(FALLBACK_READING);
  });
});
