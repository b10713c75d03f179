export * from './coordinates';
export * from './travelEstimates';
