import type { DishKind, MealSlot } from '@hoopfed/core';
import type { ReactElement } from 'react';

import type { Benefit } from '@/components/billing/BenefitList';
import { ProPreview } from '@/components/billing/ProPreview';
import { Banner, GroupLabel, IconTile, ListGroup, ListRow } from '@/components/ui';

import { DayCard } from './DayCard';
import { DISH_ICONS, SLOT_TONES } from './mealDisplay';

const BENEFITS: Benefit[] = [
  { icon: 'calendar-check', text: 'Seven days of meals, timed around your games' },
  { icon: 'chef-hat', text: 'Full recipes for your size, tastes and needs' },
  { icon: 'cart', text: 'A shopping list with estimated costs' },
  { icon: 'pot-steam', text: 'A prep guide for Sunday and Wednesday' },
];

/** One game day of the planner's output for an 82 kg point guard. */
const SAMPLE_TARGETS = { kcal: 3621, proteinG: 139, carbsG: 558 };
const SAMPLE_TOTALS = { kcal: 3534, proteinG: 160, carbsG: 548 };
const SAMPLE_MEALS: { title: string; subtitle: string; slot: MealSlot; kind: DishKind }[] = [
  { title: 'Soft scrambled eggs on toast', subtitle: 'Breakfast · 8 min', slot: 'breakfast', kind: 'eggs' },
  { title: 'Jam and banana toast', subtitle: 'Snack · 3 min', slot: 'snack', kind: 'toast' },
  { title: 'Ginger chicken rice bowl', subtitle: 'Lunch · Thursday’s leftovers', slot: 'lunch', kind: 'bowl' },
  { title: 'Cinnamon sugar sweet potato', subtitle: 'Snack · 3 h before tip-off', slot: 'snack', kind: 'snack' },
  { title: 'Brown sugar mug oatmeal', subtitle: 'Snack · 1½ h before tip-off', slot: 'snack', kind: 'oats' },
  { title: 'Beef Bolognese', subtitle: 'Dinner · Recovery after the game', slot: 'dinner', kind: 'pasta' },
];

export function FuelPreview(): ReactElement {
  return (
    <ProPreview
      title="Your meal week"
      message="Tell us your budget and what you like. Get a week you can shop for, cook and play on."
      benefits={BENEFITS}
    >
      <GroupLabel text="Sample day" />
      <Banner
        tone="muted"
        message="This sample is for a point guard with no dietary needs. Yours is built from your own answers."
      />
      <DayCard title="Friday" load="game" targets={SAMPLE_TARGETS} totals={SAMPLE_TOTALS} />
      <ListGroup>
        {SAMPLE_MEALS.map(({ title, subtitle, slot, kind }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile name={DISH_ICONS[kind]} tone={SLOT_TONES[slot]} />}
          />
        ))}
      </ListGroup>
    </ProPreview>
  );
}
