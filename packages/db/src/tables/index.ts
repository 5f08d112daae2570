export * from './accounts.js';
export * from './fleet.js';
export * from './messages.js';
export * from './meter.js';
export * from './operation.js';
export * from './payments.js';
export * from './rides.js';
