import { copyMealItems, type ItemEdit } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/ui';

import type { FoodAction } from './FoodList';
import { FoodSearchField, FoodSearchResults } from './FoodSearch';
import { FoodSuggestions } from './FoodSuggestions';
import { RecentMealList } from './RecentMealList';
import { useRecentMeals } from './useRecentMeals';

const MODES = {
  addItem: {
    title: 'Add a food',
    placeholder: 'Search foods and drinks',
    icon: 'plus',
    group: 'staples',
    recentMealCount: 0,
  },
  addFirstItem: {
    title: 'What did you eat?',
    placeholder: 'Start with the main food',
    icon: 'plus',
    group: 'staples',
    recentMealCount: 3,
  },
  replaceAll: {
    title: 'What was it?',
    placeholder: 'Burrito, curry, ramen…',
    icon: 'swap-horizontal',
    group: 'dishes',
    recentMealCount: 4,
  },
} as const;

interface FoodPickerSheetProps {
  mode: keyof typeof MODES;
  mealId: string;
  onEdit(edit: ItemEdit): void;
  onClose(): void;
}

export function FoodPickerSheet({ mode, mealId, onEdit, onClose }: FoodPickerSheetProps): ReactElement {
  const { title, placeholder, icon, group, recentMealCount } = MODES[mode];
  const [query, setQuery] = useState('');
  const recentMeals = useRecentMeals(mealId);

  function submitEdit(edit: ItemEdit): void {
    onEdit(edit);
    onClose();
  }

  const action: FoodAction = {
    icon,
    onSelect: (item) => submitEdit(mode === 'addItem' ? { type: 'add', item } : { type: 'replaceAll', items: [item] }),
  };

  return (
    <Sheet
      title={title}
      isFullHeight
      onClose={onClose}
      header={<FoodSearchField placeholder={placeholder} query={query} onChange={setQuery} />}
    >
      {query.trim() ? (
        <FoodSearchResults query={query} action={action} />
      ) : (
        <>
          <RecentMealList
            meals={recentMeals.slice(0, recentMealCount)}
            actionTitle="Use this"
            onSelect={(meal) => submitEdit({ type: 'replaceAll', items: copyMealItems(meal.items) })}
          />
          <FoodSuggestions group={group} recentMeals={recentMeals} action={action} />
        </>
      )}
    </Sheet>
  );
}
