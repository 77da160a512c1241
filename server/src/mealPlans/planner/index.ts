export type { MealPlanResult } from './buildMealPlan';
export { applyMealSwap, listMealSwaps, setMealStatus } from './editMealPlan';
export { type MealWeekRequest, planMealWeek } from './planMealWeek';
