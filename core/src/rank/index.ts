export * from './celebration';
export * from './leaderboard';
export * from './tiers';
export * from './xp';
