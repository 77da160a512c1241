export * from './boxScore';
export * from './form';
export * from './gameLog';
export * from './schema';
export * from './season';
export * from './unloggedGames';
