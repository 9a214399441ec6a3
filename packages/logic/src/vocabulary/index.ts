export type { PaintBrand, PaintLine, PaintType } from './paintBrand';
export * from './paintBrands';
export * from './paintTypes';
export * from './companies';
export * from './factions';
export * from './gameSystems';
export type { VocabularyTerm } from './term';
