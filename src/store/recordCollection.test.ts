import { expect, test } from 'vitest';

import { RecordCollection } from './recordCollection';

const JANUARY_ENTRY = { id: 'a', localDate: '2027-01-31' };
const FEBRUARY_ENTRY = { id: 'b', localDate: '2027-02-01' };
const MARCH_ENTRY = { id: 'c', localDate: '2027-03-01' };

function createCollection(...records) {
  const collection = new RecordCollection('hydrationEntries');
  for (const record of records) collection.set(record);
  return collection;
}

test('listMonths includes both bounds and no other month', () => {
  const collection = createCollection(JANUARY_ENTRY, FEBRUARY_ENTRY, MARCH_ENTRY);
  expect(collection.listMonths('2027-01', '2027-02')).toEqual([JANUARY_ENTRY, FEBRUARY_ENTRY]);
});

test('a record whose date changes is listed only in its new month', () => {
  const movedEntry = { ...JANUARY_ENTRY, localDate: '2027-02-01' };
  const collection = createCollection(JANUARY_ENTRY, movedEntry);
  expect([collection.listMonth('2027-01'), collection.listMonth('2027-02')]).toEqual([[], [movedEntry]]);
});

test('a deleted record is not listed in its month', () => {
  const collection = createCollection(JANUARY_ENTRY);
  collection.delete(JANUARY_ENTRY.id);
  expect(collection.listMonth('2027-01')).toEqual([]);
});

test('a write to a copy leaves its source unchanged', () => {
  const source = createCollection(JANUARY_ENTRY);
  new RecordCollection('hydrationEntries', source).delete(JANUARY_ENTRY.id);
  expect([source.get(JANUARY_ENTRY.id), source.listMonth('2027-01')]).toEqual([JANUARY_ENTRY, [JANUARY_ENTRY]]);
});
