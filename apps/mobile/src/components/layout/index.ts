export * from './BackHeader';
export * from './ListScreen';
export * from './Page';
export * from './Screen';
export * from './WorkspaceHeader';
