import { randomUUID } from 'node:crypto';

import { DAY_MS, DomainError, HOUR_MS, mealSchema } from '@hoopfed/core';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { createPlayer, getPlatePhoto } from '../support/player';
import { describeContract } from '../support/suites';

const BANANA = [{ foodId: 'banana', grams: 120 }];
const readNoFood = async () => ({ items: [] });

async function refuseAsBusy() {
  throw new DomainError('unavailable', 'Busy.', { retryAfterSeconds: 5 });
}

describeContract('meals', (backend) => {
  let player;
  const getXp = async () => (await player.pullAll()).profile.xp;
  const countCharges = async () => (await player.pullAll()).scanCharges.length;

  beforeEach(async () => {
    player = await createPlayer(backend);
  });

  test('a scan returns a scored meal with macros from the food table', async () => {
    backend.plateReader.readPlate = async () => ({ items: BANANA });
    const { body } = await player.scanMeal();
    expect(mealSchema.parse(body)).toMatchObject({
      status: 'scored',
      kcal: 107,
      carbsG: 27.4,
      localDate: '2027-01-13',
    });
  });

  test('a scored scan earns 10 XP', async () => {
    await player.scanMeal();
    expect(await getXp()).toBe(10);
  });

  test('the third meal of a day is refused for a free player', async () => {
    await player.scanMeal();
    await player.logMeal();
    expect(await player.scanMeal()).toMatchObject({ status: 403, body: { code: 'scan_limit' } });
  });

  test('a Pro player has no scan limit', async () => {
    const proPlayer = await createPlayer(backend, { isPro: true });
    await proPlayer.logMeal();
    await proPlayer.logMeal();
    expect((await proPlayer.scanMeal()).body.status).toBe('scored');
  });

  test('the limit resets at local midnight', async () => {
    backend.clock.setTime('2027-01-13T23:59:00-05:00');
    await player.logMeal();
    await player.logMeal();
    backend.clock.setTime('2027-01-14T00:00:00-05:00');
    expect((await player.logMeal()).status).toBe(200);
  });

  test('ten parallel scans by a free player score exactly two', async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, () => player.scanMeal()));
    expect(replies.filter((reply) => reply.body.status === 'scored')).toHaveLength(2);
    expect(await getXp()).toBe(20);
  });

  test('a scan dated before the account is charged to today', async () => {
    await player.logMeal({ takenAt: '2027-01-10T17:00:00Z' });
    expect((await player.pullAll()).scanCharges).toMatchObject([{ localDate: '2027-01-13' }]);
  });

  test('a scan uploaded a day late is charged to its day of capture', async () => {
    const takenAt = backend.clock.getNow().toISOString();
    backend.clock.advanceTime(DAY_MS);
    await player.scanMeal({ takenAt });
    expect((await player.pullAll()).scanCharges).toMatchObject([{ localDate: '2027-01-13' }]);
  });

  test('Lost reply: a repeated upload gives one meal, one award and one charge', async () => {
    const id = randomUUID();
    await Promise.all([player.scanMeal({ id }), player.scanMeal({ id }), player.scanMeal({ id })]);
    expect(await player.pullAll()).toMatchObject({ meals: [{ id }], scanCharges: [{ id }], profile: { xp: 10 } });
  });

  test('a repeated upload returns the stored meal even at the limit', async () => {
    const { body: meal } = await player.scanMeal();
    await player.scanMeal();
    expect((await player.scanMeal({ id: meal.id })).body).toEqual(meal);
  });

  test('a photo without food fails and uses no scan', async () => {
    backend.plateReader.readPlate = readNoFood;
    expect((await player.scanMeal()).body.status).toBe('failed');
    expect(await countCharges()).toBe(0);
  });

  test('adding items to a failed scan earns its XP once', async () => {
    backend.plateReader.readPlate = readNoFood;
    const { body: meal } = await player.scanMeal();
    await player.request('PATCH', `/meals/${meal.id}`, { items: BANANA });
    await player.request('PATCH', `/meals/${meal.id}`, { items: BANANA });
    expect(await player.pullAll()).toMatchObject({ scanCharges: [{ id: meal.id }], profile: { xp: 10 } });
  });

  test('a busy reader gives 503 with Retry-After and leaves the meal pending', async () => {
    backend.plateReader.readPlate = refuseAsBusy;
    const { status, headers } = await player.scanMeal();
    expect([status, headers.get('Retry-After')]).toEqual([503, '5']);
    expect((await player.pullAll()).meals).toMatchObject([{ status: 'pending' }]);
  });

  test('scans refused by a busy reader use no allowance', async () => {
    backend.plateReader.readPlate = refuseAsBusy;
    await player.scanMeal();
    await player.scanMeal();
    expect((await player.logMeal()).status).toBe(200);
  });

  test('a photo that arrives after its meal was typed in keeps the typed items', async () => {
    const { body: meal } = await player.logMeal({ items: BANANA });
    expect((await player.scanMeal({ id: meal.id })).body).toEqual({ ...meal, photoKey: meal.id });
  });

  test('deleting a meal revokes its XP', async () => {
    const { body: meal } = await player.scanMeal();
    await player.request('DELETE', `/meals/${meal.id}`);
    expect(await getXp()).toBe(0);
  });

  test('a deleted meal still counts toward the limit', async () => {
    const { body: meal } = await player.scanMeal();
    await player.request('DELETE', `/meals/${meal.id}`);
    expect(await countCharges()).toBe(1);
  });

  test('an upload that arrives after its deletion is refused', async () => {
    const id = randomUUID();
    await player.request('DELETE', `/meals/${id}`);
    expect((await player.scanMeal({ id })).status).toBe(410);
  });

  test('an edit ignores macros sent by the client', async () => {
    const { body: meal } = await player.logMeal();
    const { body } = await player.request('PATCH', `/meals/${meal.id}`, {
      items: [{ ...BANANA[0], kcal: 1 }],
      kcal: 1,
    });
    expect(body.kcal).toBe(107);
  });

  test('a portion edit keeps the slot', async () => {
    const { body: meal } = await player.logMeal();
    const { body } = await player.request('PATCH', `/meals/${meal.id}`, { items: [{ foodId: 'banana', grams: 10 }] });
    expect(body.slot).toBe('lunch');
  });

  test('an unknown food is refused', async () => {
    const reply = await player.logMeal({ items: [{ foodId: 'no-such-food', grams: 100 }] });
    expect(reply).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  test('Time eaten: moving a meal before the game re-scores it without another scan or award', async () => {
    await player.addEvent({ startsAt: '2027-01-13T19:00:00-05:00' });
    backend.clock.setTime('2027-01-13T22:00:00-05:00');
    const { body: meal } = await player.scanMeal();
    const { body } = await player.request('PATCH', `/meals/${meal.id}`, { takenAt: '2027-01-13T15:30:00-05:00' });
    expect(body.context).toMatchObject({ hoursUntilGame: 3.5, hoursSinceGame: null });
    expect(await player.pullAll()).toMatchObject({ scanCharges: [{ id: meal.id }], profile: { xp: 10 } });
  });

  test('adding a game re-scores today’s meals', async () => {
    await player.logMeal();
    await player.addEvent({ startsAt: new Date(backend.clock.getNow().getTime() + 3 * HOUR_MS).toISOString() });
    expect((await player.pullAll()).meals[0].context).toMatchObject({ load: 'game', hoursUntilGame: 3 });
  });

  test('adding a game leaves yesterday’s meals unchanged', async () => {
    const { body: meal } = await player.logMeal();
    backend.clock.advanceTime(DAY_MS);
    await player.addEvent({ startsAt: '2027-01-13T15:00:00-05:00' });
    expect((await player.pullAll()).meals).toEqual([meal]);
  });

  test('Orientation: the stored photo is upright and has no metadata', async () => {
    const photo = await sharp(await getPlatePhoto())
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body: meal } = await player.scanMeal({ photo });
    const { body: storedPhoto } = await player.request('GET', `/meals/${meal.id}/photo`);
    const { width, height, exif } = await sharp(storedPhoto).metadata();
    expect({ width, height, exif }).toEqual({ width: 720, height: 960, exif: undefined });
  });

  test('Wrong type: a JPEG labelled image/heic is scored', async () => {
    expect((await player.scanMeal({ contentType: 'image/heic' })).body.status).toBe('scored');
  });

  test('Wrong type: a PNG is scored', async () => {
    const photo = await sharp(await getPlatePhoto())
      .png()
      .toBuffer();
    expect((await player.scanMeal({ photo })).body.status).toBe('scored');
  });

  test('Wrong type: a truncated file is refused and uses no scan', async () => {
    const photo = (await getPlatePhoto()).subarray(0, 4000);
    expect((await player.scanMeal({ photo })).body.code).toBe('invalid_photo');
    expect(await countCharges()).toBe(0);
  });

  test('a photo is served only to its owner', async () => {
    const { body: meal } = await player.scanMeal();
    const otherPlayer = await createPlayer(backend);
    expect((await otherPlayer.request('GET', `/meals/${meal.id}/photo`)).status).toBe(404);
  });

  test('food search returns the plain food first', async () => {
    expect((await player.request('GET', '/foods?query=bananas')).body[0].id).toBe('banana');
  });
});
