export * from './itemEdits';
export * from './items';
export * from './labels';
export * from './scanLimit';
export * from './schema';
export * from './scoring';
