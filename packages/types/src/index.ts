export * from './account';
export * from './address';
export * from './callables';
export * from './errors';
export * from './inventory';
export * from './limits';
export * from './primitives';
export * from './scan';
