export * from './open-mic';
export * from './schedule';
export * from './signup';
