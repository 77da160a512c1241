import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LIMITS, listWeekDates } from '../common';
import { DIETARY_NEEDS } from '../foods';
import { buildEvent, FRIDAY, SATURDAY } from '../schedule/fixtures';
import {
  BACK_TO_BACK_GAMES,
  buildFood,
  buildMeal,
  BURGER_PLATE,
  EVENING_GAME,
  FORBIDDEN_FOOD_PATTERNS,
  mealOptionsArbitrary,
  NIGHT_TIME_PATTERN,
  PROPERTY_OPTIONS,
} from './fixtures';
import { createTip, SAFE_DEFAULT_TIP, type TipInput } from './tip';
import { hasBlockedSubstance, hasRestrictionWording } from './tipFilter';

const NO_CARBS_PLATE = [buildFood('chicken', 150), buildFood('broccoli', 200)];
const NO_PROTEIN_PLATE = [buildFood('rice', 200), buildFood('banana', 240)];
const NO_PRODUCE_PLATE = [buildFood('chicken', 150), buildFood('rice', 550)];

const tipInputArbitrary = fc
  .tuple(mealOptionsArbitrary, fc.subarray([...DIETARY_NEEDS]))
  .map(([options, dietaryNeeds]) => ({ ...buildMeal(options), dietaryNeeds }));

function assertForAllTips(assertTip: (tip: string, input: TipInput) => void) {
  fc.assert(
    fc.property(tipInputArbitrary, (input) => {
      assertTip(createTip(input), input);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('createTip content', () => {
  it.each([
    ['carbs', NO_CARBS_PLATE, /At dinner, add two .*(rice|pasta|potatoes)/],
    ['protein', NO_PROTEIN_PLATE, /At dinner, add a .*(chicken|tuna|steak|salmon)/],
    ['produce', NO_PRODUCE_PLATE, /At dinner, add a .*(broccoli|salad|green beans|carrots)/],
  ])('closes a gap in %s at the next meal', (_, items, expected) => {
    expect(createTip(buildMeal({ items }))).toMatch(expected);
  });

  it.each([
    ['12:00', 'At 4 PM'],
    ['15:30', 'At 6 PM'],
    ['18:15', 'At halftime'],
    ['20:00', 'After the game'],
    ['22:00', 'At breakfast'],
  ])('follows a meal at %s on the day of a 19:00 game with "%s"', (time, expected) => {
    expect(createTip(buildMeal({ events: [EVENING_GAME], time }))).toContain(expected);
  });

  it('follows a fatty pre-game meal with quick carbs', () => {
    const tip = createTip(buildMeal({ items: BURGER_PLATE, events: [EVENING_GAME], time: '16:00' }));
    expect(tip).toMatch(/(digests slowly|after games).*(banana|pretzels|applesauce|raisins)/);
  });

  it('defers a produce gap until after practice', () => {
    const tip = createTip(buildMeal({ items: NO_PRODUCE_PLATE, events: [buildEvent('practice', FRIDAY, '16:00')] }));
    expect(tip).toMatch(/At 3 PM, have .*\. After practice, add/);
  });

  it('follows a post-game snack with a recovery meal', () => {
    const meal = buildMeal({ items: [buildFood('banana', 120)], slot: 'snack', events: [EVENING_GAME], time: '21:10' });
    expect(createTip(meal)).toContain('Within the hour');
  });

  it('follows a 00:20 dinner between games with breakfast', () => {
    const meal = buildMeal({ events: BACK_TO_BACK_GAMES, date: SATURDAY, time: '00:20', slot: 'dinner' });
    expect(createTip(meal)).toContain('At breakfast');
  });

  it('names the time of the pre-game breakfast on the evening before a morning game', () => {
    const meal = buildMeal({ events: [buildEvent('game', SATURDAY, '10:00')], time: '19:00', slot: 'dinner' });
    expect(createTip(meal)).toContain('Tomorrow at 7 AM');
  });

  it('varies for the same lunch on each day of a week', () => {
    const tips = listWeekDates('2027-01-04').map((date) => createTip(buildMeal({ items: NO_CARBS_PLATE, date })));
    expect(new Set(tips).size).toBe(7);
  });
});

describe('createTip properties', () => {
  it('is deterministic', () => {
    assertForAllTips((tip, input) => expect(createTip(input)).toBe(tip));
  });

  it('fits the length limit', () => {
    assertForAllTips((tip) => expect(tip.length).toBeLessThanOrEqual(LIMITS.tipLength));
  });

  it('names an amount of food', () => {
    assertForAllTips((tip) => expect(tip).toMatch(/, (add|have|try|snack on|refuel with) (an?|half a|two|three) \w+/));
  });

  it('never has restriction wording', () => {
    assertForAllTips((tip) => expect(hasRestrictionWording(tip)).toBe(false));
  });

  it('never offers alcohol, caffeine or supplements', () => {
    assertForAllTips((tip) => expect(hasBlockedSubstance(tip)).toBe(false));
  });

  it('never names a time between midnight and 6 AM', () => {
    assertForAllTips((tip) => expect(tip).not.toMatch(NIGHT_TIME_PATTERN));
  });

  it('replaces a repeated tip with another specific tip', () => {
    assertForAllTips((tip, input) =>
      expect([tip, SAFE_DEFAULT_TIP]).not.toContain(createTip({ ...input, previousTip: tip })),
    );
  });

  it.each(DIETARY_NEEDS)('never names a food that %s forbids', (need) => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      expect(createTip({ ...buildMeal(options), dietaryNeeds: [need] })).not.toMatch(FORBIDDEN_FOOD_PATTERNS[need]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('createTip with a suggested tip', () => {
  const meal = buildMeal();
  const validTip = 'Add shredded chicken at breakfast to fuel the fast break.';

  it('uses a valid suggestion, with whitespace trimmed', () => {
    expect(createTip({ ...meal, suggestedTip: ` ${validTip}\n` })).toBe(validTip);
  });

  it('replaces restriction wording with the safe default', () => {
    expect(createTip({ ...meal, suggestedTip: 'Skip dinner tonight.' })).toBe(SAFE_DEFAULT_TIP);
  });

  it('does not repeat the safe default', () => {
    expect(createTip({ ...meal, suggestedTip: 'Skip dinner.', previousTip: SAFE_DEFAULT_TIP })).toBe(createTip(meal));
  });

  it('does not repeat a suggestion', () => {
    expect(createTip({ ...meal, suggestedTip: validTip, previousTip: validTip })).toBe(createTip(meal));
  });

  it.each([
    ['is blank', ' '],
    ['is too long', validTip.repeat(3)],
    ['offers alcohol', 'Have a glass of wine with dinner.'],
    ['offers caffeine', 'Have a coffee before the game.'],
    ['offers a supplement', 'Take 5 g of creatine.'],
    ['contains markup', 'Add <b>rice</b>.'],
    ['contains a link', 'Order rice at example.com today.'],
  ])('ignores a suggestion that %s', (_, suggestedTip) => {
    expect(createTip({ ...meal, suggestedTip })).toBe(createTip(meal));
  });

  it.each(['pesto', 'satay', 'peanut butter', 'romesco'])(
    'Allergy: ignores %s suggested to a player with a nut allergy',
    (food) => {
      const input: TipInput = { ...meal, dietaryNeeds: ['nut_allergy'] };
      expect(createTip({ ...input, suggestedTip: `Add two spoons of ${food} at dinner.` })).toBe(createTip(input));
    },
  );
});
