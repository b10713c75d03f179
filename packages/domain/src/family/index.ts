export * from './familyPreferences';
export * from './familyProfile';
export * from './setupSteps';
