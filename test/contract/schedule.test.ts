import { beforeEach, expect, test } from 'vitest';

import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';

describeContract('schedule', (backend) => {
  let player;
  let event;
  const listEvents = async () => (await player.pullAll()).scheduleEvents;
  const renameEvent = (title) => player.request('PUT', '/events', { events: [{ ...event, title }] });

  beforeEach(async () => {
    player = await createPlayer(backend);
    event = await player.addEvent({ startsAt: '2027-01-15T20:30:00-05:00' });
  });

  test('an evening game keeps its local date', () => {
    expect(event).toMatchObject({ startsAt: '2027-01-16T01:30:00.000Z', localDate: '2027-01-15' });
  });

  test('text with quotes and SQL is stored verbatim', async () => {
    const title = `St. Mary's "A"; DROP TABLE meals; --`;
    await renameEvent(title);
    expect(await listEvents()).toMatchObject([{ title }]);
  });

  test('a repeated create does not undo a later edit', async () => {
    await renameEvent('at Lakeview');
    await player.request('POST', '/events', { events: [event] });
    expect(await listEvents()).toMatchObject([{ title: 'at Lakeview' }]);
  });

  test('an edit does not restore a deleted event', async () => {
    await player.request('POST', '/events/delete', { ids: [event.id] });
    await renameEvent('at Lakeview');
    expect(await listEvents()).toEqual([]);
  });
});
