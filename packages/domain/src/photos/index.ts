export * from './blurBoxes';
export * from './contracts';
export * from './errorReasons';
export * from './jpegMetadata';
export * from './photo';
