export * from './categories';
export * from './contracts';
export * from './evaluatePlace';
export * from './facilities';
export * from './facilityTargets';
export * from './score';
