export * from './amounts';
export * from './labels';
export * from './plannedMeals';
export * from './requests';
export * from './schema';
export * from './setup';
export * from './setupForm';
export * from './shopping';
