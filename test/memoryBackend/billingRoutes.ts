export function addBillingRoutes(app, state) {}
