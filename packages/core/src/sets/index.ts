export * from './set-list';
export * from './totals';
