export * from './savedPlaces';
