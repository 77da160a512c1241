import { DAYS_PER_WEEK } from '@hoopfed/core';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { formatShortWeekday } from '@/format';

import { MultiChoiceChips } from './Chip';

const DAY_INDEXES = range(DAYS_PER_WEEK);

interface WeekdayChipsProps {
  /** The accessible name of the group. */
  label: string;
  /** The selected day indexes. Monday is 0. */
  value: number[];
  onChange(dayIndexes: number[]): void;
}

export function WeekdayChips(props: WeekdayChipsProps): ReactElement {
  return <MultiChoiceChips {...props} options={DAY_INDEXES} getTitle={formatShortWeekday} />;
}
