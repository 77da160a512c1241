import { DAY_MS, DomainError, MINUTE_MS } from '@hoopfed/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { resumePendingScans } from '../../server/src/meals/pendingScans';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';

const backend = setUpBackend();
let player;

/** Leaves a pending meal and its reservation, as an instance that crashes during a read does. */
async function stallScan() {
  const { readPlate } = backend.plateReader;
  await new Promise((signalReadStart) => {
    backend.plateReader.readPlate = () => new Promise(() => signalReadStart());
    void player.scanMeal();
  });
  backend.plateReader.readPlate = readPlate;
}

/** Leaves a pending meal without a reservation. */
async function scanWithBusyReader(client = player) {
  const { readPlate } = backend.plateReader;
  backend.plateReader.readPlate = () => Promise.reject(new DomainError('unavailable', 'Busy.'));
  await client.scanMeal();
  backend.plateReader.readPlate = readPlate;
}

async function listMealStatuses(client = player) {
  return (await client.pullAll()).meals.map((meal) => meal.status).sort();
}

beforeEach(async () => {
  player = await createPlayer(backend);
});

describe('the reservation of an unfinished scan', () => {
  beforeEach(async () => {
    await player.logMeal();
    await stallScan();
  });

  test('counts toward the scan limit', async () => {
    expect((await player.logMeal()).body.code).toBe('scan_limit');
  });

  test('expires after two minutes', async () => {
    backend.clock.advanceTime(2 * MINUTE_MS);
    expect((await player.logMeal()).status).toBe(200);
  });
});

describe('resumePendingScans', () => {
  test('scores a meal whose upload is never retried', async () => {
    await scanWithBusyReader();
    await resumePendingScans(backend.dependencies);
    expect(await listMealStatuses()).toEqual(['scored']);
  });

  test('awards XP once when two instances run it together', async () => {
    await scanWithBusyReader();
    await Promise.all([resumePendingScans(backend.dependencies), resumePendingScans(backend.dependencies)]);
    expect((await player.pullAll()).profile.xp).toBe(10);
  });

  test('skips a meal that is being read', async () => {
    await stallScan();
    await resumePendingScans(backend.dependencies);
    expect(await listMealStatuses()).toEqual(['pending']);
  });

  test('skips a meal that is too old to be charged to its own day', async () => {
    await scanWithBusyReader();
    backend.clock.advanceTime(8 * DAY_MS);
    await resumePendingScans(backend.dependencies);
    expect(await listMealStatuses()).toEqual(['pending']);
  });

  describe('with a pending meal over the scan limit', () => {
    beforeEach(async () => {
      await scanWithBusyReader();
      await player.logMeal();
      await player.logMeal();
    });

    test('leaves it pending', async () => {
      await resumePendingScans(backend.dependencies);
      expect(await listMealStatuses()).toEqual(['pending', 'scored', 'scored']);
    });

    test('continues with the next player', async () => {
      backend.clock.advanceTime(MINUTE_MS);
      const otherPlayer = await createPlayer(backend);
      await scanWithBusyReader(otherPlayer);
      await resumePendingScans(backend.dependencies);
      expect(await listMealStatuses(otherPlayer)).toEqual(['scored']);
    });
  });
});
