export * from './dates';
export * from './durations';
export * from './money';
export * from './scanQuota';
export * from './search';
export * from './stageCounts';
export * from './text';
export * from './vocabulary';
