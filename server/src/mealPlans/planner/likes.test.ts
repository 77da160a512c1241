import { describe, expect, it } from 'vitest';

import { createLikeMatcher } from './likes';

describe('createLikeMatcher', () => {
  it.each([
    ['Potato', 'crispy potatoes'],
    ['blueberry', 'frozen blueberries'],
    ['Mexican food', 'beef tacos mexican'],
    ['mac & cheese', 'Stovetop mac and cheese'],
    ['prawns', 'Garlic shrimp pasta'],
    ['sushi, tacos', 'Beef tacos'],
  ])('matches "%s" to "%s"', (like, description) => {
    expect(createLikeMatcher([like])(description)).toHaveLength(1);
  });

  it.each([
    ['ham', 'hamburger'],
    ['sweet potato', 'baked potatoes'],
    ['🍕', 'baked potatoes'],
  ])('does not match "%s" to "%s"', (like, description) => {
    expect(createLikeMatcher([like])(description)).toEqual([]);
  });
});
