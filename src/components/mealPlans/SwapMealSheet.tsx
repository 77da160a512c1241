import {
  type MealPlan,
  type MealSwap,
  PLANNED_MEAL_STATUS_LABELS,
  PLANNED_MEAL_STATUSES,
  type PlannedMeal,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SwapOptionList } from '@/components/plans/SwapOptionList';
import {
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
import { formatCount, formatInteger } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { fetchMealSwaps, requestMealStatus, requestMealSwap } from '@/store/actions/mealPlans';
import { usePlayerStore } from '@/store/hooks';

import { DISH_ICONS, SLOT_TONES, STATUS_ICONS } from './mealDisplay';

interface SwapMealSheetProps {
  plan: MealPlan;
  meal: PlannedMeal;
  onClose(): void;
}

/** Replaces a meal with another recipe, a team meal or a meal eaten out. */
export function SwapMealSheet({ plan, meal, onClose }: SwapMealSheetProps): ReactElement {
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

  function renderOption(swap: MealSwap): ReactElement {
    return (
      <ListRow
        key={swap.recipeId}
        title={swap.title}
        subtitle={formatSwapDetails(swap)}
        label={`${swap.title}${swap.isLiked ? ', has a food you like' : ''}. ${formatSwapDetails(swap)}`}
        leading={<IconTile name={DISH_ICONS[swap.kind]} tone={SLOT_TONES[meal.slot]} />}
        trailing={swap.isLiked && <Icon name="heart" color="brandFill" size={20} />}
        onPress={() => submitEdit(() => requestMealSwap(store, plan.id, meal.id, swap.recipeId))}
      />
    );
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
            queryKey={['mealSwaps', plan.id, meal.id]}
            fetchOptions={() => fetchMealSwaps(store, plan.id, meal.id)}
            pluralNoun="recipes"
            emptyMessage="No other recipe suits this meal’s timing and your needs. Rebuild the week for a new mix."
            renderOption={renderOption}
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
