export * from './diet';
export * from './portions';
export * from './schema';
export * from './search';
export { tokenizeText } from './searchTerms';
