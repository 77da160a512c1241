import {
  countCoveredDays,
  DAY_LOAD_LABELS,
  DAYS_PER_WEEK,
  formatMoney,
  getPlannedMealDate,
  getProratedBudget,
  type MealPlan,
} from '@hoopfed/core';
import type { ReactElement } from 'react';

import { LapsedProBanner } from '@/components/billing/LapsedProBanner';
import { Badge, Banner, Card, GroupLabel, HeroCard, LabeledBar, Row, Text } from '@/components/ui';
import { formatCount, formatRelativeDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/store/hooks';

import { CheckLabelsBanner, DietConflictBanner, ScheduleChangeBanner } from './PlanBanners';
import { useNextPlannedMeal } from './planHooks';
import { PlanLinks } from './PlanLinks';
import { PlannedMealRow } from './PlannedMealRow';
import { WeekGrid } from './WeekGrid';

export function WeekOverview({ plan }: { plan: MealPlan }): ReactElement {
  const { isPro } = useProfile();
  return (
    <>
      {!isPro && <LapsedProBanner message="Your plans and lists stay. Renew to swap meals or plan a new week." />}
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
  const meal = useNextPlannedMeal(plan);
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
  const { estCost, currency, isOverBudget, storeMessage } = plan;
  const budget = getProratedBudget(plan);
  const dayCount = countCoveredDays(plan);
  return (
    <Card>
      <LabeledBar
        label={isOverBudget ? 'Over budget' : 'Within budget'}
        valueText={`About ${formatMoney(estCost, currency)} of ${formatMoney(budget, currency)}`}
        fraction={estCost / budget}
        color={isOverBudget ? 'fair' : 'good'}
      />
      <Text variant="caption" color="muted">
        {dayCount < DAYS_PER_WEEK &&
          `That’s ${formatCount(dayCount, 'day')} of your ${formatMoney(plan.budget, currency)} weekly budget. `}
        Prices are estimates and leave out pantry staples. {storeMessage}
      </Text>
    </Card>
  );
}
