export * from './exportedFile';
export * from './ics';
export * from './kml';
