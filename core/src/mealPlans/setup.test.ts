import { describe, expect, it } from 'vitest';

import { mealPlanSetupSchema } from './setup';

const setup = { stores: [], budget: 60.5, currency: 'EUR', cookEffort: 'some', likes: [], dietary: [] };

describe('mealPlanSetupSchema', () => {
  it('drops blank and duplicate stores before it counts them', () => {
    const { stores } = mealPlanSetupSchema.parse({ ...setup, stores: [' Aldi ', 'aldi', ' ', 'Whole  Foods'] });
    expect(stores).toEqual(['Aldi', 'Whole Foods']);
  });

  it.each([
    [{ stores: ['a', 'b', 'c', 'd'] }, 'Add up to 3 supermarkets.'],
    [{ budget: 0 }, 'Enter a weekly budget from 1 to 10,000.'],
    [{ budget: 10_001 }, 'Enter a weekly budget from 1 to 10,000.'],
    [{ currency: 'JPY' }, 'Pick USD, CAD, GBP, EUR or AUD.'],
  ])('refuses %j', (overrides, expectedMessage) => {
    expect(mealPlanSetupSchema.safeParse({ ...setup, ...overrides }).error?.issues[0].message).toBe(expectedMessage);
  });
});
