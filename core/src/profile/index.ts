export * from './age';
export * from './archetype';
export * from './athleteHistory';
export * from './labels';
export * from './schema';
export * from './trustedDate';
export * from './units';
export * from './update';
