import {
  DAY_LOAD_LABELS,
  formatMoney,
  getLocalTime,
  getPlannedMealDate,
  listUpcomingMeals,
  type MealPlan,
} from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Badge, Banner, Card, GroupLabel, HeroCard, LabeledBar, Row, Text } from '@/components/ui';
import { formatRelativeDate } from '@/format';
import { useNow, useToday } from '@/hooks/useClock';
import { useServices } from '@/services/services';

import { CheckLabelsBanner, DietConflictBanner, LapsedProBanner, ScheduleChangeBanner } from './PlanBanners';
import { useLoggedMealLookup } from './planHooks';
import { PlanLinks } from './PlanLinks';
import { PlannedMealRow } from './PlannedMealRow';
import { WeekGrid } from './WeekGrid';

export function WeekOverview({ plan }: { plan: MealPlan }): ReactElement {
  return (
    <>
      <LapsedProBanner />
      <DietConflictBanner plan={plan} />
      <ScheduleChangeBanner plan={plan} />
      {plan.isOverBudget && <Banner icon="cash-multiple" message={plan.budgetMessage} />}
      <NextMealCard plan={plan} />
      <PlanLinks plan={plan} />
      <WeekGrid plan={plan} />
      <GroupLabel text="Budget" />
      <BudgetCard plan={plan} />
      <CheckLabelsBanner />
    </>
  );
}

/** Renders nothing before the plan's week starts or after its last meal. */
function NextMealCard({ plan }: { plan: MealPlan }): ReactElement | null {
  const today = useToday();
  const time = getLocalTime(useNow(), useServices().clock.getTimeZone());
  const findLoggedMealId = useLoggedMealLookup(plan);
  const meal = listUpcomingMeals(plan, today, time).find((candidate) => findLoggedMealId(candidate) === null);
  if (!meal || today < plan.weekStart) return null;
  const date = getPlannedMealDate(plan, meal);
  return (
    <HeroCard>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="heading">
          {date > today ? formatRelativeDate(date, today) : 'Up next'}
        </Text>
        <Badge text={DAY_LOAD_LABELS[plan.days[meal.day].load]} />
      </Row>
      <PlannedMealRow plan={plan} meal={meal} />
    </HeroCard>
  );
}

function BudgetCard({ plan }: { plan: MealPlan }): ReactElement {
  const { estCost, budget, currency, isOverBudget, storeMessage } = plan;
  return (
    <Card>
      <LabeledBar
        label={isOverBudget ? 'Over budget' : 'Within budget'}
        valueText={`About ${formatMoney(estCost, currency)} of ${formatMoney(budget, currency)}`}
        fraction={estCost / budget}
        color={isOverBudget ? 'fair' : 'good'}
      />
      <Text variant="caption" color="muted">
        Prices are estimates and leave out pantry staples. {storeMessage}
      </Text>
    </Card>
  );
}
