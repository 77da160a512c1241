import {
  DIETARY_NEED_LABELS,
  type DietaryNeed,
  type DishKind,
  MEAL_SLOT_LABELS,
  type MealSlot,
  PLANNED_MEAL_STATUS_LABELS,
  type PlannedMeal,
  type PlannedMealStatus,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { format } from 'date-fns';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const DISH_ICONS: Record<DishKind, IconName> = {
  oats: 'bowl-mix',
  eggs: 'egg-fried',
  pancakes: 'layers-triple',
  toast: 'bread-slice',
  smoothie: 'blender',
  yogurt: 'cup',
  fruit: 'food-apple',
  snack: 'cookie',
  sandwich: 'hamburger',
  wrap: 'taco',
  salad: 'leaf',
  bowl: 'rice',
  pasta: 'pasta',
  noodles: 'noodles',
  stew: 'pot-steam',
  plate: 'silverware-fork-knife',
  pizza: 'pizza',
};

export const STATUS_ICONS: Record<PlannedMealStatus, IconName> = {
  planned: 'undo-variant',
  team_meal: 'account-group',
  eaten_out: 'storefront',
};

export const SLOT_TONES: Record<MealSlot, Tone> = {
  breakfast: 'fair',
  lunch: 'good',
  dinner: 'protein',
  snack: 'brand',
};

interface MealDisplay {
  title: string;
  icon: IconName;
  tone: Tone;
}

/** A team meal or a meal eaten out shows its status instead of its recipe. */
export function getMealDisplay({ status, slot, recipe }: PlannedMeal): MealDisplay {
  if (status === 'planned') return { title: recipe.title, icon: DISH_ICONS[recipe.kind], tone: SLOT_TONES[slot] };
  return { title: PLANNED_MEAL_STATUS_LABELS[status], icon: STATUS_ICONS[status], tone: 'muted' };
}

/** Returns text such as "Dinner · 6:30 PM". A `minuteOfDay` over 1,440 wraps past midnight. */
export function formatMealTime({ slot, minuteOfDay }: Pick<PlannedMeal, 'slot' | 'minuteOfDay'>): string {
  return `${MEAL_SLOT_LABELS[slot]} · ${format(new Date(2000, 0, 1, 0, minuteOfDay), 'h:mm a')}`;
}

export function formatConflicts(needs: DietaryNeed[]): string {
  return `Doesn’t fit your needs: ${needs.map((need) => DIETARY_NEED_LABELS[need].toLowerCase()).join(', ')}`;
}

/** 35 → "35 min", 95 → "1 h 35 min" */
export function formatPrepTime(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** 3 → "Thursday to Sunday", 6 → "Sunday" */
export function formatRemainingDays(firstDayIndex: number): string {
  const firstDayName = WEEKDAY_NAMES[firstDayIndex];
  return firstDayName === 'Sunday' ? firstDayName : `${firstDayName} to Sunday`;
}
