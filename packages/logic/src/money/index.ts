export * from './calculateSpending';
export * from './currencies';
export * from './formatMoney';
export * from './parseMoney';
