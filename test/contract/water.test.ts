import { expect, test } from 'vitest';

import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';

describeContract('water', (backend) => {
  test('localDate comes from the time zone of the request', async () => {
    const player = await createPlayer(backend);
    const { body } = await player.logWater({ at: '2027-01-13T06:30:00Z', timeZone: 'America/Los_Angeles' });
    expect(body.localDate).toBe('2027-01-12');
  });

  test('a repeated create returns the stored entry', async () => {
    const player = await createPlayer(backend);
    const { body: entry } = await player.logWater({ ml: 250 });
    expect((await player.logWater({ id: entry.id, ml: 999 })).body).toEqual(entry);
  });

  test('a create repeated after the deletion is refused', async () => {
    const player = await createPlayer(backend);
    const { body: entry } = await player.logWater();
    await player.request('DELETE', `/hydration/${entry.id}`);
    expect((await player.logWater({ id: entry.id })).status).toBe(410);
  });

  test('an amount past the limit is refused with a field error', async () => {
    const player = await createPlayer(backend);
    expect((await player.logWater({ ml: 5001 })).body.fieldErrors.ml).toContain('5,000 ml');
  });
});
