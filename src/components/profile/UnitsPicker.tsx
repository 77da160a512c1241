import type { Units } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Row, SingleChoiceChips, Text } from '@/components/ui';

const UNITS_OPTIONS: Units[] = ['imperial', 'metric'];
const UNITS_LABELS: Record<Units, string> = { imperial: 'ft, lb', metric: 'cm, kg' };

export function UnitsPicker({ value, onChange }: { value: Units; onChange(units: Units): void }): ReactElement {
  return (
    <Row isSpread>
      <Text variant="strong">Units</Text>
      <SingleChoiceChips
        label="Units"
        options={UNITS_OPTIONS}
        getTitle={(units) => UNITS_LABELS[units]}
        value={value}
        onChange={onChange}
      />
    </Row>
  );
}
