import type { MealPlan } from '@hoopfed/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckLabelsBanner, DietConflictBanner } from '@/components/mealPlans/PlanBanners';
import { useShoppingItems } from '@/components/mealPlans/planHooks';
import { ShoppingActions } from '@/components/mealPlans/ShoppingActions';
import { ShoppingList } from '@/components/mealPlans/ShoppingList';
import { MissingPlanScreen } from '@/components/plans/MissingPlanScreen';
import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Screen } from '@/components/ui';
import { usePlayerStore, useRecord } from '@/store/hooks';

const TITLE = 'Shopping List';

export default function ShoppingListRoute(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useRecord('mealPlans', planId);
  return plan ? <ShoppingScreen plan={plan} /> : <MissingPlanScreen title={TITLE} tabPath="/fuel" />;
}

function ShoppingScreen({ plan }: { plan: MealPlan }): ReactElement {
  const store = usePlayerStore();
  const items = useShoppingItems(plan);
  const uncheckedItems = items.filter((item) => !item.checked);
  // The offline banner is in the footer, so that a connection change does not shift the rows during a tap.
  const footer = uncheckedItems.length > 0 && (
    <>
      <OfflineBanner message="Keep shopping. Your list syncs later." />
      <ShoppingActions weekStart={plan.weekStart} items={uncheckedItems} />
    </>
  );
  return (
    <Screen title={TITLE} onRefresh={() => store.sync()} footer={footer}>
      <DietConflictBanner plan={plan} />
      <ShoppingList plan={plan} items={items} />
      <CheckLabelsBanner />
    </Screen>
  );
}
