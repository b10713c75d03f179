export * from './errorReasons';
