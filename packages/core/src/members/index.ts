export * from './account';
export * from './bands';
export * from './feedback';
export * from './invites';
export * from './roles';
export * from './roster';
