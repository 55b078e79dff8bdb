export * from './availability';
export * from './polls';
export * from './rehearsals';
export * from './tally';
export * from './time-slots';
