import { round } from 'es-toolkit';
import { z } from 'zod';

import { GRAMS_PER_OUNCE, ML_PER_FLUID_OUNCE, type Units } from '../profile';

const amountUnitSchema = z.enum(['g', 'ml', 'tsp', 'tbsp', 'piece', 'slice', 'clove', 'can']);
export type AmountUnit = z.infer<typeof amountUnitSchema>;

export const amountSchema = z.object({
  qty: z.number(),
  unit: amountUnitSchema,
  /** Set for a weighed ingredient that imperial recipes measure in cups. */
  gramsPerCup: z.number().nullable(),
});
export type Amount = z.infer<typeof amountSchema>;

/** `packCount` packs that each hold `packQty` of `unit`. `packName` is null for goods that are sold loose. */
export const purchaseSchema = z.object({
  packCount: z.int(),
  packName: z
    .enum(['bag', 'block', 'bottle', 'box', 'bunch', 'can', 'carton', 'head', 'jar', 'loaf', 'pack', 'pouch', 'tub'])
    .nullable(),
  packQty: z.number(),
  unit: amountUnitSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

const OUNCES_PER_POUND = 16;
const ML_PER_CUP = 240;
const TABLESPOONS_PER_CUP = 16;
const MIN_CUPS = 0.22;
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const IRREGULAR_PLURALS: Partial<Record<string, string>> = {
  box: 'boxes',
  bunch: 'bunches',
  loaf: 'loaves',
  pouch: 'pouches',
};

/** Rounds a positive `value` to the nearest quarter, and never to zero: "¾", "1½", "3". */
export function formatMixedNumber(value: number): string {
  const quarterCount = Math.max(1, Math.round(value * 4));
  const integerPart = Math.floor(quarterCount / 4);
  return `${integerPart > 0 ? integerPart : ''}${QUARTER_GLYPHS[quarterCount % 4]}`;
}

function formatCount(count: number, noun: string): string {
  const isPlural = Math.round(count * 4) > 4;
  return `${formatMixedNumber(count)} ${isPlural ? (IRREGULAR_PLURALS[noun] ?? `${noun}s`) : noun}`;
}

function formatCups(cups: number): string {
  return cups < MIN_CUPS ? `${Math.max(1, Math.round(cups * TABLESPOONS_PER_CUP))} tbsp` : formatCount(cups, 'cup');
}

function formatMass(grams: number, units: Units): string {
  if (units === 'metric') return grams < 1000 ? `${Math.round(grams)} g` : `${round(grams / 1000, 2)} kg`;
  const ounces = grams / GRAMS_PER_OUNCE;
  if (Math.round(ounces) >= OUNCES_PER_POUND) return `${formatMixedNumber(ounces / OUNCES_PER_POUND)} lb`;
  return `${ounces < 2 ? formatMixedNumber(ounces) : Math.round(ounces)} oz`;
}

function formatMetricVolume(ml: number): string {
  return ml < 1000 ? `${Math.round(ml)} ml` : `${round(ml / 1000, 1)} L`;
}

/** Formats a kitchen amount without the ingredient's name: "450 g", "1½ cups", "2 cloves", "3". */
export function formatIngredientAmount({ qty, unit, gramsPerCup }: Amount, units: Units): string {
  switch (unit) {
    case 'g':
      return units === 'imperial' && gramsPerCup !== null ? formatCups(qty / gramsPerCup) : formatMass(qty, units);
    case 'ml':
      return units === 'imperial' ? formatCups(qty / ML_PER_CUP) : formatMetricVolume(qty);
    case 'tsp':
    case 'tbsp':
      return `${formatMixedNumber(qty)} ${unit}`;
    case 'piece':
      return formatMixedNumber(qty);
    default:
      return formatCount(qty, unit);
  }
}

/** Formats an amount as shops sell it: "2 bags (500 g each)", "1 carton of 12", "1 jar", "1.5 kg", "6". */
export function formatPurchase({ packCount, packName, packQty, unit }: Purchase, units: Units): string {
  if (packName === null) return formatIngredientAmount({ qty: packCount * packQty, unit, gramsPerCup: null }, units);
  const packs = formatCount(packCount, packName);
  if (unit === 'piece') return `${packs} of ${packQty}`;
  if (unit !== 'g' && unit !== 'ml') return packs;
  const volume = units === 'metric' ? formatMetricVolume(packQty) : `${Math.round(packQty / ML_PER_FLUID_OUNCE)} fl oz`;
  const packSize = unit === 'g' ? formatMass(packQty, units) : volume;
  return `${packs} (${packSize}${packCount > 1 ? ' each' : ''})`;
}
