export * from './contracts';
export * from './conversation';
export * from './sendRestriction';
export * from './visibility';
