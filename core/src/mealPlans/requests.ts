import { z } from 'zod';

import { idParamsSchema, localDateSchema } from '../common';
import { mealPlanSchema, plannedMealIdSchema, plannedMealStatusSchema, recipeIdSchema } from './schema';
import { mealPlanSetupSchema } from './setup';
import { shoppingItemSchema } from './shopping';

/** `weekStart` defaults to the current week's Monday. */
export const mealPlanInputSchema = mealPlanSetupSchema.extend({ weekStart: localDateSchema.optional() });
export type MealPlanInput = z.infer<typeof mealPlanInputSchema>;

export const planWithShoppingSchema = mealPlanSchema.extend({ shopping: z.array(shoppingItemSchema) });
export type PlanWithShopping = z.infer<typeof planWithShoppingSchema>;

export const plannedMealParamsSchema = idParamsSchema.extend({ mealId: plannedMealIdSchema });
export const mealSwapInputSchema = z.object({ recipeId: recipeIdSchema });
export const mealStatusInputSchema = z.object({ status: plannedMealStatusSchema });
export const shoppingItemUpdateSchema = shoppingItemSchema.pick({ checked: true });
