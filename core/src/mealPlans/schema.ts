import { z } from 'zod';

import { dayIndexSchema, DAYS_PER_WEEK, idSchema, LIMITS, localDateSchema } from '../common';
import { dietaryNeedSchema, dietTagSchema, foodIdSchema } from '../foods';
import { mealSchema, mealSlotSchema } from '../meals';
import { dayLoadSchema } from '../schedule';
import { amountSchema } from './amounts';
import { mealPlanSetupSchema } from './setup';

const macrosSchema = mealSchema.pick({ kcal: true, proteinG: true, carbsG: true, fatG: true });

/** Selects the icon of a meal. */
const dishKindSchema = z.enum([
  'oats',
  'eggs',
  'pancakes',
  'toast',
  'smoothie',
  'yogurt',
  'fruit',
  'snack',
  'sandwich',
  'wrap',
  'salad',
  'bowl',
  'pasta',
  'noodles',
  'stew',
  'plate',
  'pizza',
]);
export type DishKind = z.infer<typeof dishKindSchema>;

export const PLANNED_MEAL_STATUSES = ['planned', 'team_meal', 'eaten_out'] as const;
export const plannedMealStatusSchema = z.enum(PLANNED_MEAL_STATUSES);
export type PlannedMealStatus = z.infer<typeof plannedMealStatusSchema>;

const slugSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);
export const recipeIdSchema = slugSchema;
/** Unique within one plan and unchanged by a swap, such as `4-dinner` or `4-snack-2`. */
export const plannedMealIdSchema = slugSchema;

const recipeIngredientSchema = amountSchema.extend({ name: z.string() });
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

const recipeSchema = z.object({
  id: recipeIdSchema,
  title: z.string(),
  kind: dishKindSchema,
  minutes: z.int(),
  /** The number of meals that `ingredients` makes. */
  servings: z.int(),
  /** The size of one serving relative to the standard recipe, from 0.5 to 2. */
  servingScale: z.number(),
  ingredients: z.array(recipeIngredientSchema),
  steps: z.array(z.string()),
  /** The dietary needs that determined the substitutions. */
  adaptedFor: z.array(dietaryNeedSchema),
  /** User-facing sentences such as "Made with tamari to fit your dietary needs." */
  substitutions: z.array(z.string()),
  /** `kcal` and `macros` are for one serving without sides. */
  kcal: z.int(),
  macros: macrosSchema.omit({ kcal: true }),
});
export type Recipe = z.infer<typeof recipeSchema>;

const sideSchema = z.object({
  id: slugSchema,
  title: z.string(),
  servingScale: z.number(),
  ingredients: z.array(recipeIngredientSchema),
});
export type Side = z.infer<typeof sideSchema>;

const plannedMealSchema = z.object({
  id: plannedMealIdSchema,
  day: dayIndexSchema,
  slot: mealSlotSchema,
  /** Suggested local time in minutes after midnight. It exceeds 1,440 after a game that ends past midnight. */
  minuteOfDay: z.int(),
  /** Null unless a game starts within 4 hours. */
  minutesUntilGame: z.int().nullable(),
  /** Whether this is the first meal after a game. */
  isRecovery: z.boolean(),
  /** Such as "3½ h before tip-off" or "After practice". */
  timingNote: z.string().nullable(),
  /** A meal that is not `planned` keeps its recipe but adds nothing to the shopping list or prep guide. */
  status: plannedMealStatusSchema,
  recipe: recipeSchema,
  sides: z.array(sideSchema),
  source: z.enum(['fresh', 'prep', 'leftover']),
  /** The first meal of the same batch. Null for that meal itself, which accounts for the batch's ingredients. */
  leftoverOfMealId: plannedMealIdSchema.nullable(),
  /** Short row text, such as "20 min", "Ready from prep" or "Monday’s leftovers". */
  sourceNote: z.string(),
  /** How to store, thaw or reheat this meal. */
  storageNote: z.string().nullable(),
  /** `dietTags`, `foods` and `totals` cover one serving plus its sides. */
  dietTags: z.array(dietTagSchema),
  foods: z.array(z.object({ foodId: foodIdSchema, grams: z.int().min(1) })).max(LIMITS.mealItemCount),
  totals: macrosSchema,
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

const mealPlanDaySchema = z.object({
  date: localDateSchema,
  load: dayLoadSchema,
  targets: macrosSchema.omit({ fatG: true }),
  /** A team meal or a meal eaten out counts as the meal that it replaces. */
  totals: macrosSchema,
});
export type MealPlanDay = z.infer<typeof mealPlanDaySchema>;

/** The day index of the Sunday before a plan's `weekStart`. */
export const PREVIOUS_SUNDAY_INDEX = -1;
const prepDaySchema = z.int().min(PREVIOUS_SUNDAY_INDEX).lt(DAYS_PER_WEEK);

const prepStepSchema = z.object({
  id: z.string(),
  planId: idSchema,
  /** Starts at 1 and runs through all sessions. */
  order: z.int(),
  /** The day index of the step's session. */
  day: prepDaySchema,
  title: z.string(),
  text: z.string(),
  minutes: z.int(),
  /** The meal whose recipe this step cooks. */
  mealId: plannedMealIdSchema.nullable(),
  /** Amounts stay out of `text` so that they can be shown in either unit system. */
  ingredients: z.array(recipeIngredientSchema),
});
export type PrepStep = z.infer<typeof prepStepSchema>;

export const mealPlanSchema = mealPlanSetupSchema.extend({
  id: idSchema,
  profileId: idSchema,
  weekStart: localDateSchema,
  weightKg: z.number(),
  /**
   * The index of the first day that the latest build covers, or PREVIOUS_SUNDAY_INDEX if it was built before its week.
   * Meals of earlier days come from a previous build and are read-only.
   */
  shoppingDay: prepDaySchema,
  days: z.array(mealPlanDaySchema).length(DAYS_PER_WEEK),
  /** Ordered by day, then time. */
  meals: z.array(plannedMealSchema),
  prep: z.array(prepStepSchema),
  /** The estimated cost of the shopping list in `currency`, without pantry staples. */
  estCost: z.number(),
  isOverBudget: z.boolean(),
  budgetMessage: z.string(),
  /** States how `stores` changed the estimate. */
  storeMessage: z.string(),
});
export type MealPlan = z.infer<typeof mealPlanSchema>;

export const mealSwapSchema = recipeSchema.pick({ title: true, kind: true, minutes: true }).extend({
  recipeId: recipeIdSchema,
  /** One serving plus its sides. */
  totals: macrosSchema,
  isLiked: z.boolean(),
  /** The number of items that the swap adds to the shopping list. */
  newItemCount: z.int(),
});
export type MealSwap = z.infer<typeof mealSwapSchema>;
