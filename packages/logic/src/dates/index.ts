export * from './formatDates';
export * from './formatDuration';
