export * from './colors';
export * from './logo';
export * from './metrics';
export * from './typography';
