export * from './amenityEvidence';
export * from './contracts';
export * from './familyScore';
export * from './filters';
export * from './openingSchedule';
export * from './place';
export * from './placeViews';
export * from './vocabulary';
