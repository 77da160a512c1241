import type { MealItemInput } from '@hoopfed/core';

import type { PlateReader } from '../../server/src/reader/plateReader';

const FAKE_ITEMS: MealItemInput[] = [
  {
    foodId: 'white-rice',
    grams: 316,
    alternativeFoodIds: ['oatmeal', 'french-fries'],
    labelPosition: { x: 0.38, y: 0.58 },
    isUncertain: false,
  },
  {
    foodId: 'chicken-breast',
    grams: 120,
    alternativeFoodIds: [],
    labelPosition: { x: 0.66, y: 0.52 },
    isUncertain: false,
  },
  {
    foodId: 'broccoli',
    grams: 78,
    alternativeFoodIds: ['green-salad'],
    labelPosition: { x: 0.5, y: 0.3 },
    isUncertain: true,
  },
];

/** Reports the same plate for every photo. */
export function createFakePlateReader(): PlateReader {
  return { readPlate: async () => ({ items: FAKE_ITEMS }), close: async () => undefined };
}
