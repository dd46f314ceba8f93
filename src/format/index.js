export * from './distance';
export * from './text';
export * from './time';
export * from './typedDistance';
