import { describe, expect, it } from 'vitest';

import { formatIngredientAmount, formatPurchase } from './amounts';

describe('formatIngredientAmount', () => {
  it.each([
    [450, 'g', null, '450 g', '1 lb'],
    [150, 'g', null, '150 g', '5 oz'],
    [1250, 'g', null, '1.25 kg', '2¾ lb'],
    [280, 'g', 185, '280 g', '1½ cups'],
    [20, 'g', 130, '20 g', '2 tbsp'],
    [240, 'ml', null, '240 ml', '1 cup'],
    [0.25, 'tsp', null, '¼ tsp', '¼ tsp'],
    [0.5, 'can', null, '½ can', '½ can'],
    [2, 'clove', null, '2 cloves', '2 cloves'],
    [1.5, 'piece', null, '1½', '1½'],
  ] as const)('formats %d %s', (qty, unit, gramsPerCup, expectedMetric, expectedImperial) => {
    expect(formatIngredientAmount({ qty, unit, gramsPerCup }, 'metric')).toBe(expectedMetric);
    expect(formatIngredientAmount({ qty, unit, gramsPerCup }, 'imperial')).toBe(expectedImperial);
  });
});

describe('formatPurchase', () => {
  it.each([
    [2, 'box', 450, 'g', '2 boxes (450 g each)', '2 boxes (1 lb each)'],
    [1, 'carton', 1890, 'ml', '1 carton (1.9 L)', '1 carton (64 fl oz)'],
    [1, 'carton', 12, 'piece', '1 carton of 12', '1 carton of 12'],
    [2, 'loaf', 18, 'slice', '2 loaves', '2 loaves'],
    [4, null, 250, 'g', '1 kg', '2¼ lb'],
    [6, null, 1, 'piece', '6', '6'],
  ] as const)('formats %d of pack %s', (packCount, packName, packQty, unit, expectedMetric, expectedImperial) => {
    expect(formatPurchase({ packCount, packName, packQty, unit }, 'metric')).toBe(expectedMetric);
    expect(formatPurchase({ packCount, packName, packQty, unit }, 'imperial')).toBe(expectedImperial);
  });
});
