export * from './door';
export * from './fees';
export * from './money';
export * from './orders';
export * from './payouts';
export * from './sales';
export * from './ticket-page';
