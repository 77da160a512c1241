import {
  applyItemEdit,
  getLocalTime,
  guessMealSlot,
  isScoredMeal,
  type ItemEdit,
  type Meal,
  type MealChange,
  type MealItem,
  type MealSlot,
} from '@hoopfed/core';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { editMeal } from '@/store/actions/meals';
import { usePlayerStore } from '@/store/hooks';

export interface MealEditor {
  editItems(edit: ItemEdit): void;
  applyChange(change: MealChange): void;
  /** Reverts the latest `editItems` call of this screen. Null when there is none. */
  undoItemEdit: (() => void) | null;
  /** A slot that fits the meal better since its foods were replaced. The slot itself never changes unasked. */
  suggestedSlot: MealSlot | null;
}

/** Returns a slot only if the meal's items have crossed the line between a snack and a main meal. */
function findBetterSlot(meal: Meal | undefined): MealSlot | null {
  if (!meal || !isScoredMeal(meal)) return null;
  const slot = guessMealSlot({ ...meal, localTime: getLocalTime(meal.takenAt, meal.timeZone) });
  return (slot === 'snack') === (meal.slot === 'snack') ? null : slot;
}

/** Saves each correction as it is made, and reports a failure in a toast. */
export function useMealEditor(mealId: string): MealEditor {
  const store = usePlayerStore();
  const [undoStack, setUndoStack] = useState<MealItem[][]>([]);
  const [suggestedSlot, setSuggestedSlot] = useState<MealSlot | null>(null);

  function applyChange(change: MealChange): void {
    playTapHaptic();
    setSuggestedSlot(null);
    editMeal(store, mealId, change).catch(showErrorToast);
  }

  async function saveItemEdit(edit: ItemEdit): Promise<void> {
    let previousItems: MealItem[] = [];
    await editMeal(store, mealId, ({ items }) => {
      previousItems = items;
      return { items: applyItemEdit(items, edit) };
    });
    if (previousItems.length > 0) setUndoStack((stack) => [...stack, previousItems]);
    if (edit.type === 'replace' || edit.type === 'replaceAll') {
      setSuggestedSlot(findBetterSlot(store.getRecords().meals.get(mealId)));
    }
  }

  function editItems(edit: ItemEdit): void {
    playTapHaptic();
    saveItemEdit(edit).catch(showErrorToast);
  }

  function undoItemEdit(): void {
    applyChange({ items: undoStack.at(-1) });
    setUndoStack(undoStack.slice(0, -1));
  }

  return { editItems, applyChange, suggestedSlot, undoItemEdit: undoStack.length > 0 ? undoItemEdit : null };
}
