import { findMealConflicts, PLANNED_MEAL_STATUS_LABELS, type PlannedMeal, WEEKDAY_NAMES } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MacroColumns } from '@/components/meals/MacroColumns';
import {
  AdviceLine,
  Badge,
  Banner,
  Card,
  GroupLabel,
  HeroCard,
  IconTile,
  NumberedList,
  Row,
  Text,
} from '@/components/ui';
import { formatCount } from '@/format';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { IngredientList } from './IngredientList';
import { DISH_ICONS, formatConflicts, formatMealTime, formatPrepTime, SLOT_TONES, STATUS_ICONS } from './mealDisplay';
import { CheckLabelsBanner } from './PlanBanners';

export function RecipeDetail({ meal }: { meal: PlannedMeal }): ReactElement {
  const { recipe, sides, status, totals } = meal;
  const conflicts = findMealConflicts(meal, useProfile().dietaryNeeds);
  return (
    <>
      {conflicts.length > 0 && <Banner icon="alert" message={`${formatConflicts(conflicts)}.`} />}
      {status !== 'planned' && (
        <Banner
          icon={STATUS_ICONS[status]}
          tone="muted"
          message={`${PLANNED_MEAL_STATUS_LABELS[status]}: this recipe is off your shopping list and prep guide.`}
        />
      )}
      <RecipeHeader meal={meal} />

      <GroupLabel text={sides.length > 0 ? 'Your serving, with sides' : 'Your serving'} />
      <MacroColumns macros={totals} />

      <GroupLabel text={`Ingredients · makes ${formatCount(recipe.servings, 'serving')}`} />
      <Card>
        <IngredientList ingredients={recipe.ingredients} />
        {recipe.substitutions.length > 0 && <AdviceLine icon="swap-horizontal" text={recipe.substitutions.join(' ')} />}
      </Card>

      <GroupLabel text={`Steps · ${formatPrepTime(recipe.minutes)}`} />
      <Card>
        <NumberedList items={recipe.steps} />
      </Card>

      {sides.length > 0 && <GroupLabel text="On the side" />}
      {sides.map((side) => (
        <Card key={side.id}>
          <Text variant="heading">{side.title}</Text>
          <IngredientList ingredients={side.ingredients} />
        </Card>
      ))}
      <CheckLabelsBanner />
    </>
  );
}

function RecipeHeader({ meal }: { meal: PlannedMeal }): ReactElement {
  const tone = SLOT_TONES[meal.slot];
  return (
    <HeroCard stripeColor={tone}>
      <Row gap={SPACING.gutter}>
        <IconTile name={DISH_ICONS[meal.recipe.kind]} tone={tone} />
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="title">
            {meal.recipe.title}
          </Text>
          <Text variant="caption" color="muted">
            {WEEKDAY_NAMES[meal.day]} · {formatMealTime(meal)}
          </Text>
        </View>
      </Row>
      <Row gap={6} style={styles.badges}>
        <Badge text={meal.sourceNote} tone="muted" />
        {meal.timingNote !== null && <Badge text={meal.timingNote} />}
      </Row>
      {meal.storageNote !== null && <AdviceLine icon="fridge-outline" text={meal.storageNote} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  badges: { flexWrap: 'wrap', rowGap: 6 },
});
