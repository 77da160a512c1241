export * from './dayContext';
export * from './dayTargets';
export * from './mealContext';
export * from './schema';
