import { randomUUID } from 'node:crypto';

import { addLocalDays } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { BOX_SCORES } from '../../dev/seed/sampleData';
import { launchApp } from '../support/launchApp';
import { createNetworkError, createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { setUpBackend } from '../support/suites';
import { launchOnNewPhone } from '../support/syncSuite';

const HISTORY_DAY_COUNT = 547;
const backend = setUpBackend();

describe('Long history', () => {
  let player;
  const getSpreadDate = (index, count) => addLocalDays('2027-01-12', -Math.floor((index * HISTORY_DAY_COUNT) / count));
  const countRecords = (store) => [store.getRecords().meals.size, store.getRecords().gameLogs.size];

  beforeAll(async () => {
    player = await createPlayer(backend, { isPro: true });
    for (const index of range(1500)) await player.logMeal({ takenAt: `${getSpreadDate(index, 1500)}T17:00:00Z` });
    for (const index of range(60)) {
      await player.request('POST', '/games', {
        ...BOX_SCORES[0],
        id: randomUUID(),
        playedOn: getSpreadDate(index, 60),
      });
    }
    await backend.setProfileFields(player.profile.id, { celebratedTier: 7 });
  }, 300_000);

  test('all meals and games are restored and readable offline', async () => {
    const { phone } = await launchOnNewPhone(backend, player);
    phone.isOnline = false;
    expect(countRecords((await launchApp(phone)).store)).toEqual([1500, 60]);
  });

  test('the restored profile has its XP and no upgrade left to play', async () => {
    const { store } = await launchOnNewPhone(backend, player);
    expect(store.getProfile()).toMatchObject({ xp: 16_500, tier: 7, celebratedTier: 7 });
  });

  test('a restore that is interrupted after one page completes on the next launch', async () => {
    const phone = createPhone(backend, player.session);
    phone.interceptRequest = ({ path }, deliverRequest) =>
      path === '/sync?since=0' ? deliverRequest() : Promise.reject(createNetworkError());
    await launchApp(phone);
    phone.interceptRequest = (_request, deliverRequest) => deliverRequest();
    expect(countRecords((await launchApp(phone)).store)).toEqual([1500, 60]);
  });
});
