export * from '../edits';
export * from './set-list';
export * from './totals';
