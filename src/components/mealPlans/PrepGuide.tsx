import { addLocalDays, type LocalDate, type MealPlan, type PrepStep } from '@hoopfed/core';
import { groupBy, sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AdviceLine,
  Badge,
  Card,
  Divider,
  GroupLabel,
  HeroCard,
  IconTile,
  NumberedList,
  Row,
  SingleChoiceChips,
  StatusView,
  Text,
} from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { SPACING } from '@/theme';

import { IngredientList } from './IngredientList';
import { formatPrepTime, getMealDisplay } from './mealDisplay';

const STORAGE_STEP_DISPLAY = { icon: 'fridge-outline', tone: 'water' } as const;

export function PrepGuide({ plan }: { plan: MealPlan }): ReactElement {
  const today = useToday();
  const [requestedDate, setRequestedDate] = useState(today);
  const stepsByDate = groupBy(plan.prep, (step) => addLocalDays(plan.weekStart, step.day));
  const sessionDates = Object.keys(stepsByDate);
  const sessionDate = sessionDates.filter((date) => date <= requestedDate).at(-1) ?? sessionDates.at(0);
  if (sessionDate === undefined) {
    return (
      <StatusView
        art="pot-steam"
        title="Nothing to prep"
        message="This plan needs no prep session. Each recipe tells you when to cook."
      />
    );
  }
  const steps = stepsByDate[sessionDate];
  const dishCount = steps.filter((step) => step.mealId !== null).length;

  return (
    <>
      {sessionDates.length > 1 && (
        <SingleChoiceChips<LocalDate>
          label="Prep session"
          options={sessionDates}
          getTitle={(date) => formatDate(date, 'EEEE')}
          value={sessionDate}
          onChange={setRequestedDate}
        />
      )}
      <HeroCard>
        <Row isSpread>
          <Text role="heading" aria-level={2} variant="title">
            {formatDate(sessionDate, 'EEEE, MMM d')}
          </Text>
          <Badge text={formatPrepTime(sumBy(steps, (step) => step.minutes))} />
        </Row>
        <AdviceLine
          text={
            dishCount > 0
              ? `Make ${formatCount(dishCount, 'dish', 'dishes')} ahead. Mark each container with its day.`
              : 'No cooking in this session. Just stock the freezer.'
          }
        />
      </HeroCard>
      {steps.map((step, index) => (
        <PrepStepCard key={step.id} plan={plan} step={step} label={`Step ${index + 1} of ${steps.length}`} />
      ))}
    </>
  );
}

function PrepStepCard({ plan, step, label }: { plan: MealPlan; step: PrepStep; label: string }): ReactElement {
  const meal = plan.meals.find(({ id }) => id === step.mealId);
  const { icon, tone } = meal ? getMealDisplay(meal) : STORAGE_STEP_DISPLAY;
  return (
    <>
      <GroupLabel text={`${label} · ${formatPrepTime(step.minutes)}`} />
      <Card>
        <Row gap={SPACING.gutter}>
          <IconTile name={icon} tone={tone} />
          <Text variant="heading" style={styles.stepTitle}>
            {step.title}
          </Text>
        </Row>
        {!meal && <Text>{step.text}</Text>}
        {step.ingredients.length > 0 && <IngredientList ingredients={step.ingredients} />}
        {meal && (
          <>
            <Divider />
            <NumberedList items={meal.recipe.steps} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stepTitle: { flex: 1 },
});
