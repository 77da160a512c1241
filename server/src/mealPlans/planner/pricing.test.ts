import { describe, expect, it } from 'vitest';

import { describeStoreEffect, getPriceFactor } from './pricing';

describe('getPriceFactor', () => {
  it.each([
    ['ALDI Süd', 0.82],
    ['trader joes', 0.92],
    ['Wal-Mart', 0.92],
    ['stop and shop', 1.1],
    ['Whole Foods Market', 1.25],
    ['Rinaldi’s Deli', 1],
    ['Sparrow Market', 1],
  ])('rates %s at %d', (store, expectedFactor) => {
    expect(getPriceFactor({ stores: [store], currency: 'USD' })).toBe(expectedFactor);
  });

  it('averages several stores', () => {
    expect(getPriceFactor({ stores: ['Aldi', 'Tesco'], currency: 'USD' })).toBeCloseTo(0.91);
  });

  it('applies the currency’s price level', () => {
    expect(getPriceFactor({ stores: [], currency: 'GBP' })).toBe(0.66);
  });
});

describe('describeStoreEffect', () => {
  it('states the effect of a known chain', () => {
    expect(describeStoreEffect(['lidl'])).toBe('We count Lidl at about 18% below average prices.');
  });

  it('states that an unknown store counts as average', () => {
    expect(describeStoreEffect(['Corner Shop'])).toBe('We don’t know prices at Corner Shop, so it counts as average.');
  });
});
