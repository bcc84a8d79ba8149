export * from './colors';
export * from './metrics';
export * from './palette';
export * from './typography';
export * from './useIsStackedLayout';
