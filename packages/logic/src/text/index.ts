export * from './comparisonKeys';
export * from './normalizeText';
