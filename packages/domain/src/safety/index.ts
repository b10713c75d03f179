export * from './blocks';
export * from './contentStatus';
export * from './newAccounts';
export * from './personalDetails';
export * from './reports';
