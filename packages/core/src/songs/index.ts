export * from './chart';
export * from './chords';
export * from './key-detection';
export * from './keys';
export * from './search';
export * from './song';
export * from './transpose';
