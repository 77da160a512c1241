import { applyItemEdit, type ItemEdit, type MealChange, type MealItem } from '@hoopfed/core';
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
}

/** Saves each correction as it is made, and reports a failure in a toast. */
export function useMealEditor(mealId: string): MealEditor {
  const store = usePlayerStore();
  const [undoStack, setUndoStack] = useState<MealItem[][]>([]);

  function applyChange(change: MealChange): void {
    playTapHaptic();
    editMeal(store, mealId, change).catch(showErrorToast);
  }

  async function saveItemEdit(edit: ItemEdit): Promise<void> {
    let previousItems: MealItem[] = [];
    await editMeal(store, mealId, ({ items }) => {
      previousItems = items;
      return { items: applyItemEdit(items, edit) };
    });
    if (previousItems.length > 0) setUndoStack((stack) => [...stack, previousItems]);
  }

  function editItems(edit: ItemEdit): void {
    playTapHaptic();
    saveItemEdit(edit).catch(showErrorToast);
  }

  function undoItemEdit(): void {
    applyChange({ items: undoStack.at(-1) });
    setUndoStack(undoStack.slice(0, -1));
  }

  return { editItems, applyChange, undoItemEdit: undoStack.length > 0 ? undoItemEdit : null };
}
