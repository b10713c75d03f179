export * from './directionLinks';
export * from './placeLink';
