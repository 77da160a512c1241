import { DAY_LOAD_LABELS, type MealPlanDay } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Badge, HeroCard, LabeledBar, Row, Text } from '@/components/ui';
import { formatInteger } from '@/format';

const NUTRIENT_BARS = [
  { field: 'carbsG', label: 'Carbs', unit: 'g', color: 'brandFill' },
  { field: 'proteinG', label: 'Protein', unit: 'g', color: 'protein' },
  { field: 'kcal', label: 'Energy', unit: 'kcal', color: 'good' },
] as const;

interface DayCardProps extends Pick<MealPlanDay, 'load' | 'targets'> {
  title: string;
  totals: MealPlanDay['targets'];
}

/** Compares a day's planned totals with its targets. */
export function DayCard({ title, load, targets, totals }: DayCardProps): ReactElement {
  return (
    <HeroCard>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Badge text={DAY_LOAD_LABELS[load]} />
      </Row>
      {NUTRIENT_BARS.map(({ field, label, unit, color }) => (
        <LabeledBar
          key={field}
          label={label}
          valueText={`${formatInteger(totals[field])} of ${formatInteger(targets[field])} ${unit}`}
          fraction={totals[field] / targets[field]}
          color={color}
        />
      ))}
    </HeroCard>
  );
}
