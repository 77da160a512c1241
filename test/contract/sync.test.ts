import { syncPageSchema } from '@hoopfed/core';
import { beforeEach, expect, test } from 'vitest';

import { createApiClient, createPlayer, sendRequest } from '../support/player';
import { describeContract } from '../support/suites';

describeContract('sync', (backend) => {
  let player;
  const pullSince = async (cursor) => syncPageSchema.parse((await player.request('GET', `/sync?since=${cursor}`)).body);

  beforeEach(async () => {
    player = await createPlayer(backend);
  });

  test('a request without a token is refused', async () => {
    expect((await sendRequest(backend, 'GET', '/sync')).status).toBe(401);
  });

  test('an account without a profile gets cursor 0', async () => {
    const client = createApiClient(backend, await backend.createAccount());
    expect((await client.request('GET', '/sync')).body).toMatchObject({ cursor: 0, profile: null });
  });

  test('a current cursor gets an empty page', async () => {
    await player.logWater();
    const { cursor } = await player.pullAll();
    expect(await pullSince(cursor)).toEqual({
      cursor,
      latestCursor: cursor,
      isReset: false,
      profile: null,
      records: {},
      deletions: [],
    });
  });

  test('a page holds only the records written after the cursor', async () => {
    await player.logWater({ ml: 250 });
    const { cursor } = await player.pullAll();
    const { body: laterEntry } = await player.logWater({ ml: 500 });
    expect((await pullSince(cursor)).records.hydrationEntries).toEqual([laterEntry]);
  });

  test('a deletion arrives as a tombstone without content', async () => {
    const { body: entry } = await player.logWater();
    const { cursor } = await player.pullAll();
    await player.request('DELETE', `/hydration/${entry.id}`);
    expect((await pullSince(cursor)).deletions).toEqual([{ kind: 'hydrationEntries', id: entry.id }]);
  });

  test('a cursor ahead of the server gets a full pull', async () => {
    const { body: entry } = await player.logWater();
    expect(await pullSince(9999)).toMatchObject({ isReset: true, records: { hydrationEntries: [entry] } });
  });
});
