export * from './contracts';
export * from './feed';
export * from './post';
export * from './reactions';
export * from './topicGroups';
