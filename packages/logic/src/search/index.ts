export * from './createItemSearch';
export * from './sortItems';
