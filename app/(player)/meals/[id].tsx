import type { Meal } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MealResult } from '@/components/meals/MealResult';
import { Button, Screen, showErrorToast, StatusView } from '@/components/ui';
import { navigateBack } from '@/navigation';
import { deleteMeal } from '@/store/actions/meals';
import { usePlayerState, usePlayerStore, useRecord } from '@/store/hooks';

export default function MealRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = usePlayerStore();
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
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
    <Screen title="Your meal">
      {isHistoryLoaded ? (
        <StatusView art="silverware-fork-knife" title="This meal is gone" message="It was deleted or discarded.">
          <Button title="Done" onPress={navigateBack} />
        </StatusView>
      ) : (
        <StatusView art="silverware-fork-knife" title="Loading your meal" isLoading />
      )}
    </Screen>
  );
}
