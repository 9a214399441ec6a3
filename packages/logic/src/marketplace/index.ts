export * from './access';
export * from './estimateParcel';
export * from './fees';
export * from './listingSearch';
