export function addAccountRoutes(app, state) {}
