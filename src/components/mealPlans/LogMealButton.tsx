import { getPlannedMealDate, type MealPlan, type PlannedMeal, XP_POINTS } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFoodCatalog } from '@/components/foods/useFoodCatalog';
import { formatScansLeft, useScansLeft } from '@/components/meals/useScansLeft';
import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Button, requestConfirmation, showErrorToast, showToast, Text } from '@/components/ui';
import { formatDate } from '@/format';
import { playSuccessHaptic } from '@/haptics';
import { useToday } from '@/hooks/useClock';
import { logPlannedMeal } from '@/store/actions/mealPlans';
import { usePlayerStore } from '@/store/hooks';

import { useLoggedMealLookup } from './planHooks';

/** The recipe's main action: log the meal, open the logged meal, or scan a meal that is eaten elsewhere. */
export function LogMealButton({ plan, meal }: { plan: MealPlan; meal: PlannedMeal }): ReactElement {
  const store = usePlayerStore();
  const catalog = useFoodCatalog();
  const scansLeft = useScansLeft();
  const today = useToday();
  const findLoggedMealId = useLoggedMealLookup(plan);
  const loggedMealId = findLoggedMealId(meal);

  async function logMeal(): Promise<void> {
    const date = getPlannedMealDate(plan, meal);
    const isConfirmed =
      date === today ||
      (await requestConfirmation({
        title: 'Log it as eaten now?',
        message: `This ${meal.slot} is planned for ${formatDate(date, 'EEEE, MMM d')}. You can change the time after you log it.`,
        confirmTitle: 'Log it',
      }));
    if (!isConfirmed || !catalog) return;
    await logPlannedMeal(store, plan.id, meal, catalog);
    playSuccessHaptic();
    showToast(`Logged. +${XP_POINTS.meal} XP`);
  }

  if (loggedMealId !== null) {
    return (
      <Button
        title="Logged · see score"
        icon="check-circle"
        variant="secondary"
        onPress={() => router.push(`/meals/${loggedMealId}`)}
      />
    );
  }
  if (meal.status !== 'planned')
    return <Button title="Scan what you ate" icon="camera" onPress={() => router.push('/scan')} />;
  return (
    <>
      {!catalog && <OfflineBanner message="Connect once to log meals from your plan." />}
      {scansLeft !== null && (
        <Text variant="caption" color="muted" align="center">
          Logging a meal uses a scan. {formatScansLeft(scansLeft)}.
        </Text>
      )}
      {scansLeft === 0 ? (
        <Button title="Log more with Pro" icon="lock-outline" onPress={() => router.push('/paywall')} />
      ) : (
        <Button
          title={`I ate this · +${XP_POINTS.meal} XP`}
          disabled={!catalog}
          onPress={() => logMeal().catch(showErrorToast)}
        />
      )}
    </>
  );
}
