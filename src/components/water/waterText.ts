import { ML_PER_FLUID_OUNCE, type Units } from '@hoopfed/core';

import { formatInteger } from '@/format';

export const WATER_UNIT_LABELS: Record<Units, string> = { metric: 'ml', imperial: 'fl oz' };

function formatWaterNumber(ml: number, units: Units): string {
  return formatInteger(units === 'metric' ? ml : ml / ML_PER_FLUID_OUNCE);
}

/** (500, 'imperial') → "17 fl oz" */
export function formatWaterAmount(ml: number, units: Units): string {
  return `${formatWaterNumber(ml, units)} ${WATER_UNIT_LABELS[units]}`;
}

/** (2000, 3370, 'metric') → "2,000 of 3,370 ml" */
export function formatWaterProgress(totalMl: number, targetMl: number, units: Units): string {
  return `${formatWaterNumber(totalMl, units)} of ${formatWaterAmount(targetMl, units)}`;
}
