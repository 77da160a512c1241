import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../dev/try/fuel';
import { planMealWeek } from './planner';
import { mergeShoppingItems } from './planRecords';

const { plan, shopping } = planMealWeek(parseMealWeekRequest({ weightKg: 82, position: 'SF', budget: 300 }));

/** Checks an item of 2 packs, then applies each of `packCounts` as a change of the plan. */
function changeCheckedItem(...packCounts: number[]) {
  const [line] = shopping;
  const buildResult = (packCount: number) => ({
    plan,
    shopping: [{ ...line, purchase: { ...line.purchase, packCount } }],
  });
  let item = { ...mergeShoppingItems(buildResult(2), undefined, [], randomUUID).items[0], checked: true };
  for (const packCount of packCounts)
    [item] = mergeShoppingItems(buildResult(packCount), plan, [item], randomUUID).items;
  return item;
}

describe('a checked item of 2 packs', () => {
  it('is unchecked when 3 packs are needed', () => {
    expect(changeCheckedItem(3)).toMatchObject({ checked: false, ownedPackCount: 2 });
  });

  it('keeps its owned packs through a second increase', () => {
    expect(changeCheckedItem(3, 4).ownedPackCount).toBe(2);
  });

  it('is checked again when the increase is reverted', () => {
    expect(changeCheckedItem(3, 2)).toMatchObject({ checked: true, ownedPackCount: 0 });
  });
});
