export * from './contracts';
export * from './post';
export * from './topicGroups';
