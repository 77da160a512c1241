export function addTrainingRoutes(app, state) {}
