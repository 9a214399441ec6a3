export * from './colorSpace';
export * from './findSubstitutes';
