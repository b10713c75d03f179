export * from './accountExport';
export * from './contracts';
export * from './deletionSummary';
export * from './publicPages';
