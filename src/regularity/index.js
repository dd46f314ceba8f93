export * from './results';
export * from './run';
export * from './targets';
