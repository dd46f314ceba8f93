export * from './colors';
export * from './icons';
export * from './libraryThemes';
export * from './metrics';
export * from './typography';
