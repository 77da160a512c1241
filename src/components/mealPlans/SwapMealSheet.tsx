import {
  type MealPlan,
  type MealSwap,
  PLANNED_MEAL_STATUS_LABELS,
  PLANNED_MEAL_STATUSES,
  type PlannedMeal,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  Button,
  GroupLabel,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Sheet,
  showErrorToast,
  showToast,
  StatusView,
} from '@/components/ui';
import { formatCount, formatError, formatInteger } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { fetchMealSwaps, requestMealStatus, requestMealSwap } from '@/store/actions/mealPlans';
import { usePlayerStore } from '@/store/hooks';

import { DISH_ICONS, SLOT_TONES, STATUS_ICONS } from './mealDisplay';

interface PlannedMealProps {
  plan: MealPlan;
  meal: PlannedMeal;
}

/** Replaces a meal with another recipe, a team meal or a meal eaten out. */
export function SwapMealSheet({ plan, meal, onClose }: PlannedMealProps & { onClose(): void }): ReactElement {
  const store = usePlayerStore();
  const edit = useMutation({
    mutationFn: (sendEdit: () => Promise<unknown>) => sendEdit(),
    onSuccess: () => {
      playSuccessHaptic();
      showToast('Done. Your list and prep guide are up to date.');
    },
    onError: showErrorToast,
  });

  function submitEdit(sendEdit: () => Promise<unknown>): void {
    edit.mutate(sendEdit, { onSuccess: onClose });
  }

  return (
    <Sheet title={`Swap ${WEEKDAY_NAMES[meal.day]}’s ${meal.slot}`} onClose={onClose} isFullHeight>
      {edit.isPending || edit.isSuccess ? (
        <StatusView art="swap-horizontal" title="Updating your week" isLoading />
      ) : (
        <>
          <ListGroup>
            {PLANNED_MEAL_STATUSES.filter((status) => status !== meal.status).map((status) => (
              <ListRow
                key={status}
                title={PLANNED_MEAL_STATUS_LABELS[status]}
                subtitle={status === 'planned' ? meal.recipe.title : 'Nothing to buy or cook'}
                leading={<IconTile name={STATUS_ICONS[status]} tone="muted" />}
                onPress={() => submitEdit(() => requestMealStatus(store, plan.id, meal.id, status))}
              />
            ))}
          </ListGroup>
          <GroupLabel text="Recipes that fit this day" />
          <SwapOptionList
            plan={plan}
            meal={meal}
            onSelect={(recipeId) => submitEdit(() => requestMealSwap(store, plan.id, meal.id, recipeId))}
          />
        </>
      )}
    </Sheet>
  );
}

function formatSwapDetails({ minutes, totals, newItemCount }: MealSwap): string {
  const macros = `${formatInteger(totals.carbsG)} g carbs · ${formatInteger(totals.proteinG)} g protein`;
  const shopping = newItemCount === 0 ? 'nothing new to buy' : `${formatCount(newItemCount, 'new item')} to buy`;
  return `${macros}\n${minutes} min · ${shopping}`;
}

function SwapOptionList({
  plan,
  meal,
  onSelect,
}: PlannedMealProps & { onSelect(recipeId: string): void }): ReactElement {
  const store = usePlayerStore();
  // The options depend on the rest of the week, so they are not cached.
  const swapsQuery = useQuery({
    queryKey: ['mealSwaps', plan.id, meal.id],
    queryFn: () => fetchMealSwaps(store, plan.id, meal.id),
    gcTime: 0,
  });

  if (swapsQuery.isPending) return <StatusView art="swap-horizontal" title="Finding recipes that fit" isLoading />;
  if (swapsQuery.isError) {
    return (
      <StatusView art="cloud-off-outline" title="Couldn’t load other recipes" message={formatError(swapsQuery.error)}>
        <Button title="Try again" onPress={() => void swapsQuery.refetch()} />
      </StatusView>
    );
  }
  if (swapsQuery.data.length === 0) {
    return (
      <StatusView
        art="swap-horizontal"
        title="Nothing else fits here"
        message="No other recipe suits this meal’s timing and your needs. Rebuild the week for a new mix."
      />
    );
  }
  return (
    <ListGroup>
      {swapsQuery.data.map((swap) => (
        <ListRow
          key={swap.recipeId}
          title={swap.title}
          subtitle={formatSwapDetails(swap)}
          label={`${swap.title}${swap.isLiked ? ', has a food you like' : ''}. ${formatSwapDetails(swap)}`}
          leading={<IconTile name={DISH_ICONS[swap.kind]} tone={SLOT_TONES[meal.slot]} />}
          trailing={swap.isLiked && <Icon name="heart" color="brandFill" size={20} />}
          onPress={() => onSelect(swap.recipeId)}
        />
      ))}
    </ListGroup>
  );
}
