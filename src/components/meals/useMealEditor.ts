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
import { useCallback, useRef, useState } from 'react';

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

/** Returns a slot only if exactly one of the guessed slot and the stored slot is `snack`. */
function findBetterSlot(meal: Meal | undefined): MealSlot | null {
  if (!meal || !isScoredMeal(meal)) return null;
  const slot = guessMealSlot({ ...meal, localTime: getLocalTime(meal.takenAt, meal.timeZone) });
  return (slot === 'snack') === (meal.slot === 'snack') ? null : slot;
}

/** Saves each correction as it is made, and reports a failure in a toast. */
export function useMealEditor(mealId: string): MealEditor {
  const store = usePlayerStore();
  // A ref, because state would render the whole screen a second time after each edit.
  const undoStackRef = useRef<MealItem[][]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [suggestedSlot, setSuggestedSlot] = useState<MealSlot | null>(null);

  const applyChange = useCallback(
    (change: MealChange): void => {
      playTapHaptic();
      setSuggestedSlot(null);
      editMeal(store, mealId, change).catch(showErrorToast);
    },
    [store, mealId],
  );

  const saveItemEdit = useCallback(
    async (edit: ItemEdit): Promise<void> => {
      let previousItems: MealItem[] = [];
      await editMeal(store, mealId, ({ items }) => {
        previousItems = items;
        return { items: applyItemEdit(items, edit) };
      });
      if (previousItems.length > 0) {
        undoStackRef.current.push(previousItems);
        setCanUndo(true);
      }
      if (edit.type === 'replace' || edit.type === 'replaceAll') {
        setSuggestedSlot(findBetterSlot(store.getRecords().meals.get(mealId)));
      }
    },
    [store, mealId],
  );

  const editItems = useCallback(
    (edit: ItemEdit): void => {
      playTapHaptic();
      saveItemEdit(edit).catch(showErrorToast);
    },
    [saveItemEdit],
  );

  function undoItemEdit(): void {
    applyChange({ items: undoStackRef.current.pop() });
    setCanUndo(undoStackRef.current.length > 0);
  }

  return { editItems, applyChange, suggestedSlot, undoItemEdit: canUndo ? undoItemEdit : null };
}
