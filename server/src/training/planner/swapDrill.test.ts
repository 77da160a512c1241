import { isDrillCompleted } from '@hoopfed/core';
import { describe, expect, test } from 'vitest';

import { createRequest, planWeek, storeWeek } from '../../../../test/support/trainingWeeks';
import { findRuleViolations, listDrillSwaps, swapDrill } from '.';

describe('a 30-minute home shooting week with one completed drill', () => {
  const input = { location: 'home', sessionMin: 30 };
  const currentWeek = storeWeek(planWeek(input), (_, index) => index === 2);
  const request = createRequest(input, { currentWeek });
  const [completedDrill, pendingDrill] = currentWeek.drills.slice(2);
  const swaps = listDrillSwaps(request, pendingDrill.id);
  const swappedWeek = swapDrill(request, pendingDrill.id, swaps[0].libraryId);

  test('offers five drills of the same category', () => {
    expect(swaps.map((swap) => swap.category)).toEqual(Array(5).fill('shooting'));
  });

  test('offers nothing that needs a hoop', () => {
    expect(swaps.flatMap((swap) => swap.equipment)).not.toContain('hoop');
  });

  test('a swap leaves the set of completed drills unchanged', () => {
    expect(swappedWeek.drills.filter(isDrillCompleted)).toEqual([completedDrill]);
  });

  test('a swap replaces only the chosen drill', () => {
    expect(swappedWeek.drills).toEqual(currentWeek.drills.with(3, swaps[0]));
  });

  test('refuses a completed drill', () => {
    expect(() => listDrillSwaps(request, completedDrill.id)).toThrow('already finished');
  });

  test('refuses an unknown drill id', () => {
    expect(() => listDrillSwaps(request, 'unknown')).toThrow('no longer in your week');
  });

  test('refuses a replacement that needs a hoop', () => {
    expect(() => swapDrill(request, pendingDrill.id, 'swish-ladder')).toThrow('doesn’t fit');
  });
});

test.each(['court', 'gym', 'home'])('the best swap of every drill at location %s passes the rule check', (location) => {
  const input = { location, days: 4, gameDays: [4] };
  const request = createRequest(input, { currentWeek: storeWeek(planWeek(input)) });
  const violations = request.currentWeek.drills.flatMap(({ id }) => {
    const [bestSwap] = listDrillSwaps(request, id);
    return findRuleViolations(createRequest(input), swapDrill(request, id, bestSwap.libraryId));
  });
  expect(violations).toEqual([]);
});
