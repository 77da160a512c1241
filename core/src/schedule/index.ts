export * from './dayContext';
export * from './dayTargets';
export * from './eventForm';
export * from './mealContext';
export * from './planWeek';
export * from './recurrence';
export * from './schema';
export * from './series';
