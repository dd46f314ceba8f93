export * from './projection';
export * from './region';
export { createRouteLoader } from './routeLoader';
