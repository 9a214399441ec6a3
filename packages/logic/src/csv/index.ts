export * from './parseCsvRows';
export * from './parseCsvTable';
