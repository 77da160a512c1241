export function addGameRoutes(app, state) {}
