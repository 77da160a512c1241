import { type Meal, meetsDietaryNeeds } from '@hoopfed/core';
import { differenceBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useFoodCatalog } from '@/components/foods/useFoodCatalog';
import { OfflineBanner } from '@/components/sync/SyncBanners';
import { useProfile } from '@/store/hooks';

import { type FoodAction, FoodList } from './FoodList';
import { listRecentFoods } from './recents';
import { SUGGESTED_FOOD_GROUPS } from './suggestedFoods';

const RECENT_FOOD_COUNT = 6;
const SUGGESTED_FOOD_COUNT = 10;

interface FoodSuggestionsProps {
  group: keyof typeof SUGGESTED_FOOD_GROUPS;
  recentMeals: Meal[];
  action: FoodAction;
}

/** What a food picker offers before anything is typed: the player's own foods, then common ones that fit their diet. */
export function FoodSuggestions({ group, recentMeals, action }: FoodSuggestionsProps): ReactElement {
  const { dietaryNeeds } = useProfile();
  const catalog = useFoodCatalog();
  const { label, foodIds } = SUGGESTED_FOOD_GROUPS[group];
  const recentFoods = listRecentFoods(recentMeals)
    .filter((food) => group !== 'dishes' || food.category === 'dish')
    .slice(0, RECENT_FOOD_COUNT);
  const suggestedFoods = differenceBy(catalog?.listFoods(foodIds) ?? [], recentFoods, (food) => food.id)
    .filter((food) => meetsDietaryNeeds(food.dietTags ?? [], dietaryNeeds))
    .slice(0, SUGGESTED_FOOD_COUNT);
  return (
    <>
      {!catalog && <OfflineBanner message="Connect once to bring the food list to this phone." />}
      <FoodList label="Your recent foods" foods={recentFoods} action={action} />
      <FoodList label={label} foods={suggestedFoods} action={action} />
    </>
  );
}
