export * from './day';
export * from './ledger';
export * from './phone-count';
export * from './reservation';
