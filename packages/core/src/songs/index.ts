export * from './capo';
export * from './chart';
export * from './import/import-song';
export * from './key-detection';
export * from './keys';
export * from './search';
export * from './song';
export * from './transpose';
