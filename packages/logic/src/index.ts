export * from './scanQuota';
export * from './stageCounts';
