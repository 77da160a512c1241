import {
  addLocalDays,
  type MealPlan,
  PREP_SESSION_LABELS,
  PREP_SESSIONS,
  type PrepSession,
  type PrepStep,
} from '@hoopfed/core';
import { sumBy } from 'es-toolkit';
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
  Row,
  SingleChoiceChips,
  StatusView,
  Text,
} from '@/components/ui';
import { formatCount, formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { SPACING } from '@/theme';

import { formatPrepTime, getMealDisplay } from './mealDisplay';
import { IngredientList, StepList } from './recipeParts';

/** In days after the plan's `weekStart`. */
const SESSION_DAY_OFFSETS: Record<PrepSession, number> = { sunday: -1, wednesday: 2 };
const STORAGE_STEP_DISPLAY = { icon: 'fridge-outline', tone: 'water' } as const;

export function PrepGuide({ plan }: { plan: MealPlan }): ReactElement {
  const today = useToday();
  const [session, setSession] = useState<PrepSession>(
    today < addLocalDays(plan.weekStart, SESSION_DAY_OFFSETS.wednesday) ? 'sunday' : 'wednesday',
  );
  const steps = plan.prep.filter((step) => step.session === session);
  const dishCount = steps.filter((step) => step.mealId !== null).length;

  return (
    <>
      <SingleChoiceChips<PrepSession>
        label="Prep session"
        options={PREP_SESSIONS}
        getTitle={(option) => PREP_SESSION_LABELS[option]}
        value={session}
        onChange={setSession}
      />
      {steps.length === 0 ? (
        <StatusView
          art="pot-steam"
          title={`${PREP_SESSION_LABELS[session]} is free`}
          message="There’s nothing to make ahead in this session. Check the other one."
        />
      ) : (
        <HeroCard>
          <Row isSpread>
            <Text role="heading" aria-level={2} variant="title">
              {formatDate(addLocalDays(plan.weekStart, SESSION_DAY_OFFSETS[session]), 'EEEE, MMM d')}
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
      )}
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
            <StepList steps={meal.recipe.steps} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stepTitle: { flex: 1 },
});
