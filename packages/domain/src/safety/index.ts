export * from './blocks';
export * from './contentStatus';
export * from './dailyLimits';
export * from './newAccounts';
export * from './personalDetails';
export * from './reports';
