export * from './createItemSearch';
export * from './invertedIndex';
export * from './searchTerms';
export * from './sortItems';
