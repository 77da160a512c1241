export function addMealPlanRoutes(app, state) {}
