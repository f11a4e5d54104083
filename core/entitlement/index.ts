export * from './ownership';
export * from './subscription';
export * from './trust';
