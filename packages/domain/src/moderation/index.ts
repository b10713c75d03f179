export * from './actions';
export * from './contracts';
export * from './reportRules';
export * from './standing';
export * from './views';
