import { expect, test } from 'vitest';

import { buildGameInput, logGame } from '../support/games';
import { createPlayer } from '../support/player';
import { describeContract } from '../support/suites';

describeContract('games', (backend) => {
  test('a game earns 25 XP and raises the tier', async () => {
    const player = await createPlayer(backend, { xp: 180 });
    await logGame(player);
    expect((await player.pullAll()).profile).toMatchObject({ xp: 205, tier: 1 });
  });

  test('deleting a game revokes its XP and lowers the tier', async () => {
    const player = await createPlayer(backend, { xp: 180 });
    const { body: game } = await logGame(player);
    await player.request('DELETE', `/games/${game.id}`);
    expect(await player.pullAll()).toMatchObject({ gameLogs: [], xpEvents: [], profile: { xp: 180, tier: 0 } });
  });

  test('a correction earns no more XP', async () => {
    const player = await createPlayer(backend);
    const { body: game } = await logGame(player);
    await player.request('PUT', `/games/${game.id}`, { ...game, reb: 12 });
    expect(await player.pullAll()).toMatchObject({ gameLogs: [{ reb: 12 }], profile: { xp: 25 } });
  });

  test('a repeated create keeps a later correction', async () => {
    const player = await createPlayer(backend);
    const { body: game } = await logGame(player);
    await player.request('PUT', `/games/${game.id}`, { ...game, reb: 12 });
    expect((await logGame(player, game)).body.reb).toBe(12);
  });

  test('a correction of a deleted game is refused', async () => {
    const player = await createPlayer(backend);
    const { body: game } = await logGame(player);
    await player.request('DELETE', `/games/${game.id}`);
    expect((await player.request('PUT', `/games/${game.id}`, game)).status).toBe(410);
  });

  test('a correction of a refused game stores it', async () => {
    const player = await createPlayer(backend);
    const game = buildGameInput();
    await logGame(player, { ...game, playedOn: '2027-02-01' });
    await player.request('PUT', `/games/${game.id}`, game);
    expect(await player.pullAll()).toMatchObject({ gameLogs: [game], profile: { xp: 25 } });
  });

  test.each([
    [{ fgm: 8, fga: 5 }, 'fga'],
    [{ tpm: 6, tpa: 5 }, 'tpa'],
    [{ ftm: 6, fta: 5 }, 'fta'],
    [{ fgm: 1, tpm: 2 }, 'tpm'],
    [{ pts: 201 }, 'pts'],
    [{ ast: -1 }, 'ast'],
    [{ minutes: 12.5 }, 'minutes'],
  ])('%o is refused with an error on %s', async (fields, fieldName) => {
    const { body } = await logGame(await createPlayer(backend), fields);
    expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
  });

  test('a points mismatch is stored as entered', async () => {
    expect((await logGame(await createPlayer(backend), { pts: 31 })).body.pts).toBe(31);
  });

  test.each([
    ['Pacific/Auckland', 200],
    ['America/New_York', 400],
  ])('at 17:30 UTC on January 13, a game on January 14 in %s gives %i', async (timeZone, expectedStatus) => {
    const player = await createPlayer(backend, { timeZone });
    expect((await logGame(player, { playedOn: '2027-01-14' })).status).toBe(expectedStatus);
  });

  test('of concurrent logs for one scheduled game, one is stored and the others conflict', async () => {
    const player = await createPlayer(backend);
    const event = await player.addEvent();
    const replies = await Promise.all([1, 2, 3].map(() => logGame(player, { eventId: event.id })));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409, 409]);
  });

  test('a correction cannot take over another log’s scheduled game', async () => {
    const player = await createPlayer(backend);
    const event = await player.addEvent();
    await logGame(player, { eventId: event.id });
    const { body: game } = await logGame(player);
    const { body } = await player.request('PUT', `/games/${game.id}`, { ...game, eventId: event.id });
    expect(body).toEqual({ code: 'conflict', message: 'This game already has a box score.' });
  });

  test('a log survives the deletion of its event', async () => {
    const player = await createPlayer(backend);
    const event = await player.addEvent();
    const { body: game } = await logGame(player, { eventId: event.id });
    await player.request('POST', '/events/delete', { ids: [event.id] });
    expect((await player.pullAll()).gameLogs).toEqual([game]);
  });

  test('another player’s writes to the same id leave the game unchanged', async () => {
    const [owner, otherPlayer] = [await createPlayer(backend), await createPlayer(backend)];
    const { body: game } = await logGame(owner);
    await otherPlayer.request('PUT', `/games/${game.id}`, { ...game, pts: 1 });
    await otherPlayer.request('DELETE', `/games/${game.id}`);
    expect(await owner.pullAll()).toMatchObject({ gameLogs: [game], profile: { xp: 25 } });
  });
});
