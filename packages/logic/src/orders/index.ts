export * from './orderState';
export * from './transitionOrder';
