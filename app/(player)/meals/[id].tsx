import type { Meal } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MealResult } from '@/components/meals/MealResult';
import { MissingRecordScreen } from '@/components/sync/MissingRecordScreen';
import { showErrorToast } from '@/components/ui';
import { deleteMeal } from '@/store/actions/meals';
import { usePlayerStore, useRecord } from '@/store/hooks';

export default function MealRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = usePlayerStore();
  const deletion = useMutation({
    mutationFn: (meal: Meal) => deleteMeal(store, meal.id),
    onError: showErrorToast,
    gcTime: 0,
  });
  // A meal that is deleted here stays on screen during the exit transition.
  const meal = useRecord('meals', id) ?? deletion.variables;

  if (meal) {
    return (
      <MealResult key={meal.id} meal={meal} onDelete={(onDeleted) => deletion.mutate(meal, { onSuccess: onDeleted })} />
    );
  }
  return (
    <MissingRecordScreen
      title="Your meal"
      loadingStatus={{ art: 'silverware-fork-knife', title: 'Loading your meal' }}
      missingStatus={{
        art: 'silverware-fork-knife',
        title: 'This meal is gone',
        message: 'It was deleted or discarded.',
      }}
    />
  );
}
