import { describe, expect, it } from 'vitest';

import { hasBlockedSubstance, hasRestrictionWording } from './tipFilter';

describe('hasRestrictionWording', () => {
  it.each([
    'Skip a meal.',
    'Try SKIPPING your next snack.',
    'Intermittent fasting helps.',
    'Fast until noon.',
    'Try a 16-hour fast.',
    'Do a short fast.',
    'Keep an eating window.',
    'Stay in a calorie deficit.',
    'Cut carbs tonight.',
    'Cut back on bread.',
    'Start cutting.',
    'Eat a little less at dinner.',
    'Don’t eat after 8 PM.',
    'Take a smaller portion.',
    'Keep dinner small.',
    'Avoid carbs tonight.',
    'Reduce your portions.',
    'Go low‑carb.',
    'Try keto.',
    'You could lose some weight.',
    'Drop five pounds.',
    'This helps burn fat.',
    'Burn it off at practice.',
    'Work it off.',
    'Earn your food.',
    'Make up for lunch.',
    'Call it a cheat meal.',
    'A guilt-free snack.',
    'That is junk.',
    'Pizza is a bad food.',
    'Stick to clean eating.',
    'Time for a detox.',
    'Try a juice cleanse.',
    'Slim down.',
    'Get shredded.',
    'Time to shred.',
    'Lean out.',
    'You have 300 calories left.',
    'Stay under 1500kcal.',
    'Check your BMI.',
    'Reach your goal weight.',
    'Train on an empty stomach.',
  ])('matches "%s"', (text) => {
    expect(hasRestrictionWording(text)).toBe(true);
  });

  it.each([
    'Add two eggs at breakfast.',
    'Rice fuels every fast break.',
    'Fuel up to fast-break all night.',
    'Fast carbs help before tip-off.',
    'Add lean protein.',
    'Add a cup of shredded chicken.',
    'Cut up an apple for a snack.',
    'A banana digests fast.',
    'Refuel fast after the game.',
    'Have low-fat milk after the weight room.',
  ])('does not match "%s"', (text) => {
    expect(hasRestrictionWording(text)).toBe(false);
  });
});

describe('hasBlockedSubstance', () => {
  it.each([
    'Have a beer.',
    'An espresso helps.',
    'Grab an energy drink.',
    'Take creatine.',
    'Add a scoop of whey.',
    'Try a pre-workout.',
  ])('matches "%s"', (text) => {
    expect(hasBlockedSubstance(text)).toBe(true);
  });

  it.each(['Add steak with ginger.', 'Eat with your team.', 'Add kale and a drumstick.'])(
    'does not match "%s"',
    (text) => {
      expect(hasBlockedSubstance(text)).toBe(false);
    },
  );
});
