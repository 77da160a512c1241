import { DAY_MS } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listExpectedReminders } from './reminderPlan';

const NOW = new Date('2027-01-13T17:30:00.000Z');
const GAME = { id: 'game', type: 'game', title: 'vs Northside', startsAt: '2027-01-14T00:00:00.000Z' };

const listReminders = (events) => listExpectedReminders(events, NOW, 'America/New_York');

test('a game’s reminder is due three hours before it', () => {
  expect(listReminders([GAME])).toMatchObject([
    { id: 'game', remindAt: '2027-01-13T21:00:00.000Z', title: 'vs Northside at 7:00 PM' },
  ]);
});

test('a practice’s reminder is due one hour before it', () => {
  expect(listReminders([{ ...GAME, type: 'practice' }])).toMatchObject([{ remindAt: '2027-01-13T23:00:00.000Z' }]);
});

test('a reminder whose time has passed is omitted', () => {
  expect(listReminders([{ ...GAME, startsAt: '2027-01-13T20:30:00.000Z' }])).toEqual([]);
});

test('only the earliest 50 reminders are listed', () => {
  const games = range(60).map((index) => ({
    ...GAME,
    id: index,
    startsAt: new Date(Date.parse(GAME.startsAt) + index * DAY_MS).toISOString(),
  }));
  expect(listReminders(games.reverse()).map((reminder) => reminder.id)).toEqual(range(50));
});
