import { randomUUID } from 'node:crypto';

import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { addLocalDays, getLocalTime, LIMITS } from '../common';
import { eventFormSchema, getEventDetails } from './eventForm';
import { TIME_ZONE } from './fixtures';
import { MAX_REPEAT_DAYS } from './recurrence';
import { buildScheduleEvent, eventBatchSchema } from './schema';
import { applyEventEdit, buildEventBatches, listLaterOccurrences } from './series';

const TUESDAY_PRACTICES = {
  type: 'practice',
  date: '2027-11-02',
  time: '18:00',
  opponent: '',
  title: '',
  location: '',
  isWeekly: true,
  repeatDayIndexes: [1],
  repeatUntil: '2027-11-16',
};

function buildBatches(fields = {}) {
  const values = eventFormSchema.parse({ ...TUESDAY_PRACTICES, ...fields });
  const batches = buildEventBatches(values, TIME_ZONE, () => randomUUID());
  return batches.map((batch) => batch.map((input) => buildScheduleEvent(input, 'profile')));
}

function editEvents(events, fields, timeZone = TIME_ZONE) {
  const inputs = applyEventEdit(events, { ...getEventDetails(events[0], timeZone), ...fields }, timeZone);
  return inputs.map((input) => buildScheduleEvent(input, 'profile'));
}

function formatStart(event) {
  return `${event.localDate} ${getLocalTime(event.startsAt, TIME_ZONE)}`;
}

describe('eventFormSchema', () => {
  test.each([
    ['date', { date: '' }],
    ['time', { time: '' }],
    ['opponent', { opponent: 'x'.repeat(78) }],
    ['repeatDayIndexes', { repeatDayIndexes: [] }],
    ['repeatUntil', { repeatUntil: '' }],
    ['repeatUntil', { repeatUntil: '2027-11-01' }],
    ['repeatUntil', { repeatUntil: '2099-01-01' }],
    ['repeatUntil', { repeatDayIndexes: [1, 4], repeatUntil: '2027-11-03' }],
  ])('reports %s for %j', (fieldName, fields) => {
    const { error } = eventFormSchema.safeParse({ ...TUESDAY_PRACTICES, ...fields });
    expect(uniq(error.issues.map((issue) => issue.path[0]))).toEqual([fieldName]);
  });

  test('ignores the repeat fields of a single event', () => {
    expect(buildBatches({ isWeekly: false, repeatUntil: '' })).toMatchObject([[{ seriesId: null }]]);
  });
});

describe('buildEventBatches', () => {
  test('Clock change: a weekly 18:00 practice stays at 18:00 and each day appears once', () => {
    expect(buildBatches().flat().map(formatStart)).toEqual([
      '2027-11-02 18:00',
      '2027-11-09 18:00',
      '2027-11-16 18:00',
    ]);
  });

  test('each weekday is a series of its own', () => {
    const batches = buildBatches({ repeatDayIndexes: [0, 3] });
    const laterMondays = listLaterOccurrences(batches[0][0], batches.flat());
    expect(laterMondays.map(formatStart)).toEqual(['2027-11-15 18:00']);
  });

  test.each([
    [
      { type: 'game', opponent: '  St.  Mary’s ' },
      { title: 'vs St. Mary’s', opponent: 'St. Mary’s' },
    ],
    [
      { type: 'game', title: 'Film' },
      { title: 'Game', opponent: null },
    ],
    [{ opponent: 'Northside' }, { title: 'Practice', opponent: null }],
    [{ title: 'Shootaround' }, { title: 'Shootaround', opponent: null }],
  ])('%j is stored as %j', (fields, expected) => {
    expect(buildBatches(fields)[0][0]).toMatchObject(expected);
  });

  test('the largest series fits in one request', () => {
    const [events] = buildBatches({
      type: 'game',
      opponent: '球'.repeat(77),
      location: '球'.repeat(LIMITS.textLength),
      repeatUntil: addLocalDays(TUESDAY_PRACTICES.date, MAX_REPEAT_DAYS),
    });
    const body = JSON.stringify(eventBatchSchema.parse({ events }));
    expect(Buffer.byteLength(body)).toBeLessThan(LIMITS.jsonBodyBytes);
  });
});

describe('applyEventEdit', () => {
  test('a new day and time move every event by wall-clock time', () => {
    const editedEvents = editEvents(buildBatches()[0], { date: '2027-11-04', time: '17:30' });
    expect(editedEvents.map(formatStart)).toEqual(['2027-11-04 17:30', '2027-11-11 17:30', '2027-11-18 17:30']);
  });

  test('an unchanged field keeps each event’s own value', () => {
    const [[firstGame, secondGame]] = buildBatches({ type: 'game', opponent: 'Northside' });
    const games = [firstGame, ...editEvents([secondGame], { opponent: 'Lakeview' })];
    expect(editEvents(games, { time: '20:00' }).map((game) => game.title)).toEqual(['vs Northside', 'vs Lakeview']);
  });

  test('an edit made in another time zone keeps the start and the local date', () => {
    const [[event]] = buildBatches();
    expect(editEvents([event], { location: 'Main gym' }, 'Asia/Tokyo')).toEqual([{ ...event, location: 'Main gym' }]);
  });
});

test('an event outside any series has no later occurrences', () => {
  const events = ['2027-11-02', '2027-11-09'].flatMap((date) => buildBatches({ date, isWeekly: false })[0]);
  expect(listLaterOccurrences(events[0], events)).toEqual([]);
});
