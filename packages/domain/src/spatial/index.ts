export * from './extents';
export * from './grid';
export * from './markers';
export * from './mercator';
