export * from './alternatives';
export { excludeRepeats, isIndoor, type Candidate } from './candidates';
export * from './contracts';
export * from './dayChecks';
export * from './explanations';
export * from './optimizeStopOrder';
export * from './planItinerary';
export * from './tripChanges';
