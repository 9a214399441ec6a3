export type { PaintBrand, PaintLine, PaintType } from './paintBrand';
export * from './paintBrands';
export * from './paintTypes';
