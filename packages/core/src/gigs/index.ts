export * from './advance';
export * from './bill';
export * from './comments';
export * from './gig';
export * from './history';
export * from './pictures';
export * from './run-of-show';
export * from './status';
