export * from './placeLink';
