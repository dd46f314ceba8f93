export * from './projection';
export * from './region';
export * from './thumbnailPath';
export * from './viewport';
export { createRouteLoader } from './routeLoader';
