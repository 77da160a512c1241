export * from './items';
export * from './scanLimit';
export * from './schema';
export * from './scoring';
