import { isScoredMeal, type Meal, MEAL_SLOT_LABELS, XP_POINTS } from '@hoopfed/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FoodPickerSheet } from '@/components/foods/FoodPickerSheet';
import { ReadingCard } from '@/components/scan/ReadingCard';
import { useScanReveal } from '@/components/scan/useScanReveal';
import { RejectedEntryCard } from '@/components/sync/RejectedEntryCard';
import { requestConfirmation, Screen } from '@/components/ui';
import { navigateBack } from '@/navigation';
import { useProfile, useRecord } from '@/store/hooks';
import { requiresPro } from '@/store/outbox';

import { ItemSheet } from './ItemSheet';
import { MealFooter } from './MealFooter';
import { MealPhoto } from './MealPhoto';
import { ScoredMealDetails } from './ScoredMealDetails';
import { UnscoredMealCard } from './UnscoredMealCard';
import { useMealEditor } from './useMealEditor';
import { useMealRejection } from './useMealRejection';

interface MealResultProps {
  meal: Meal;
  /** Deletes the meal, then calls `onDeleted`. */
  onDelete(onDeleted: () => void): void;
}

export function MealResult({ meal, onDelete }: MealResultProps): ReactElement {
  const { isPro } = useProfile();
  const editor = useMealEditor(meal.id);
  const rejection = useMealRejection(meal.id);
  const hasXpAward = useRecord('xpEvents', meal.id) !== undefined;
  const isRevealing = useScanReveal(meal);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scoredMeal = !isRevealing && isScoredMeal(meal) ? meal : null;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this meal?',
      message: describeDeletion(hasXpAward, isPro),
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete(navigateBack);
  }

  function renderDetails(): ReactElement | null {
    if (isRevealing) return <ReadingCard />;
    if (scoredMeal) return <ScoredMealDetails meal={scoredMeal} editor={editor} onSelectItem={setSelectedIndex} />;
    if (rejection && requiresPro(rejection)) return null;
    return (
      <UnscoredMealCard
        meal={meal}
        isRejected={rejection !== undefined}
        onRetake={() => onDelete(() => router.replace('/scan'))}
        onAddItems={() => setIsPickerOpen(true)}
      />
    );
  }

  return (
    <Screen
      title={scoredMeal ? MEAL_SLOT_LABELS[scoredMeal.slot] : 'Your meal'}
      actions={[{ icon: 'trash-can-outline', label: 'Delete meal', onPress: confirmDeletion }]}
      cover={<MealPhoto meal={meal} isRevealing={isRevealing} onSelectItem={setSelectedIndex} />}
      footer={scoredMeal && <MealFooter meal={scoredMeal} onUndo={editor.undoItemEdit} />}
    >
      {/* `fixPath` leads to this screen, so the card offers a retry instead. */}
      {rejection && !isRevealing && <RejectedEntryCard entry={{ ...rejection, fixPath: undefined }} />}
      {renderDetails()}
      {isPickerOpen && (
        <FoodPickerSheet
          mode="addFirstItem"
          mealId={meal.id}
          onEdit={editor.editItems}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedIndex !== null && (
        <ItemSheet
          items={meal.items}
          index={selectedIndex}
          isRemovable={meal.items.length > 1}
          onEdit={editor.editItems}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Screen>
  );
}

function describeDeletion(hasXpAward: boolean, isPro: boolean): string {
  if (!hasXpAward) return 'It will be gone for good.';
  const xpMessage = `Its ${XP_POINTS.meal} XP go with it.`;
  return isPro ? xpMessage : `${xpMessage} The scan still counts toward your daily limit.`;
}
