import { describe, expect, it } from 'vitest';

import { DIET_TAGS, DIETARY_NEEDS, findViolatedNeeds, meetsDietaryNeeds } from './diet';

describe('meetsDietaryNeeds', () => {
  it.each([
    ['vegetarian', ['meat', 'pork', 'fish', 'shellfish', 'gelatin', 'animal_rennet']],
    ['vegan', ['meat', 'pork', 'fish', 'shellfish', 'gelatin', 'animal_rennet', 'dairy', 'egg', 'honey']],
    ['halal', ['pork', 'gelatin', 'animal_rennet', 'alcohol']],
    ['kosher', ['pork', 'shellfish', 'gelatin', 'animal_rennet']],
    ['gluten_free', ['gluten']],
    ['dairy_free', ['dairy']],
    ['nut_allergy', ['nuts']],
  ] as const)('rejects exactly the forbidden tags for %s', (need, expectedTags) => {
    expect(DIET_TAGS.filter((tag) => !meetsDietaryNeeds([tag], [need]))).toEqual(expectedTags);
  });

  it.each(['dairy', 'fish'] as const)('rejects meat combined with %s for kosher', (tag) => {
    expect(meetsDietaryNeeds(['meat', tag], ['kosher'])).toBe(false);
  });

  it('accepts meat combined with dairy for halal', () => {
    expect(meetsDietaryNeeds(['meat', 'dairy'], ['halal'])).toBe(true);
  });

  it('accepts every tag when there are no needs', () => {
    expect(meetsDietaryNeeds(DIET_TAGS, [])).toBe(true);
  });
});

describe('findViolatedNeeds', () => {
  it('returns every need that the tags violate', () => {
    expect(findViolatedNeeds(['dairy', 'gluten'], DIETARY_NEEDS)).toEqual(['vegan', 'gluten_free', 'dairy_free']);
  });
});
