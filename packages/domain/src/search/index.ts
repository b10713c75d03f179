export * from './contracts';
export * from './nearestCity';
export * from './placeSearchFields';
export * from './searchText';
