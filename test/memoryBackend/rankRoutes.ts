export function addRankRoutes(app, state) {}
