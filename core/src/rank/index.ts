export * from './tiers';
export * from './xp';
