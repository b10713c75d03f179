export * from './amenityVotes';
export * from './contracts';
export * from './errorReasons';
export * from './placeProposals';
export * from './review';
export * from './rollup';
