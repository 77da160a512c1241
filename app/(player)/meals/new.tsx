import { applyItemEdit, copyMealItems, type ItemEdit, type Meal, type MealItem, XP_POINTS } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { FoodAction } from '@/components/foods/FoodList';
import { FoodSearchField, FoodSearchResults } from '@/components/foods/FoodSearch';
import { FoodSuggestions } from '@/components/foods/FoodSuggestions';
import { RecentMealList } from '@/components/foods/RecentMealList';
import { useRecentMeals } from '@/components/foods/useRecentMeals';
import { MealDraft } from '@/components/meals/MealDraft';
import { formatScansLeft, useScansLeft } from '@/components/meals/useScansLeft';
import { ScanLimitPrompt } from '@/components/scan/ScanLimitPrompt';
import { Button, Screen, showErrorToast, Text } from '@/components/ui';
import { playSuccessHaptic, playTapHaptic } from '@/haptics';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { logManualMeal } from '@/store/actions/meals';
import { usePlayerStore } from '@/store/hooks';

const TITLE = 'Type in a meal';
const RECENT_MEAL_COUNT = 6;

export default function NewMealRoute(): ReactElement {
  const store = usePlayerStore();
  const scansLeft = useScansLeft();
  const scrollRef = useRef<ScrollView>(null);
  const [mealId] = useState(() => store.services.createId());
  const [query, setQuery] = useState('');
  const [items, setItems] = useState<MealItem[]>([]);
  const recentMeals = useRecentMeals(mealId);
  const disableDiscardGuard = useDiscardGuard(items.length > 0);
  const creation = useMutation({
    mutationFn: (content: Pick<Meal, 'items' | 'title'>) => logManualMeal(store, { id: mealId, ...content }),
    onError: showErrorToast,
    gcTime: 0,
  });
  const isSaving = creation.isPending || creation.isSuccess;

  function openMealResult(): void {
    playSuccessHaptic();
    disableDiscardGuard();
    router.replace(`/meals/${mealId}`);
  }

  function logMeal(content: Pick<Meal, 'items' | 'title'>): void {
    if (!isSaving) creation.mutate(content, { onSuccess: openMealResult });
  }

  function editItems(edit: ItemEdit): void {
    playTapHaptic();
    setItems((currentItems) => applyItemEdit(currentItems, edit));
  }

  function addItem(item: MealItem): void {
    editItems({ type: 'add', item });
    setQuery('');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (scansLeft === 0 && !isSaving) {
    return (
      <Screen title={TITLE}>
        <ScanLimitPrompt />
      </Screen>
    );
  }

  const addAction: FoodAction = { icon: 'plus', onSelect: addItem };
  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        items.length > 0 && (
          <Button
            title={`Log meal · +${XP_POINTS.meal} XP`}
            isLoading={isSaving}
            onPress={() => logMeal({ items, title: null })}
          />
        )
      }
    >
      <FoodSearchField
        placeholder={items.length > 0 ? 'Add another food' : 'Search foods and drinks'}
        query={query}
        onChange={setQuery}
      />
      {query.trim() ? (
        <FoodSearchResults query={query} action={addAction} />
      ) : (
        <>
          {scansLeft !== null && (
            <Text variant="caption" color="muted" align="center">
              Counts as a scan · {formatScansLeft(scansLeft)}
            </Text>
          )}
          {items.length > 0 ? (
            <MealDraft items={items} onEdit={editItems} />
          ) : (
            <RecentMealList
              meals={recentMeals.slice(0, RECENT_MEAL_COUNT)}
              actionTitle="Log again"
              onSelect={(meal) => logMeal({ items: copyMealItems(meal.items), title: meal.title })}
            />
          )}
          <FoodSuggestions group="staples" recentMeals={recentMeals} action={addAction} />
        </>
      )}
    </Screen>
  );
}
