export * from './cutting';
export * from './naming';
export * from './notes';
export * from './sessions';
export * from './splits';
export * from './take';
export * from './upload';
