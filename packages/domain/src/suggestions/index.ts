export * from './evaluatePlace';
export * from './score';
