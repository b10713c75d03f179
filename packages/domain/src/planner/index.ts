export * from './alternatives';
export type { Candidate } from './candidates';
export * from './contracts';
export * from './dayChecks';
export * from './explanations';
export * from './optimizeStopOrder';
export * from './planItinerary';
export * from './tripChanges';
