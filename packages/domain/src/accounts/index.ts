export * from './communityRules';
export * from './contracts';
export * from './credentials';
export * from './displayName';
export * from './errorReasons';
