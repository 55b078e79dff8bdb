export * from './arranging';
export * from './paper/chart-html';
export * from './paper/set-paper';
export * from './set-list';
export * from './totals';
