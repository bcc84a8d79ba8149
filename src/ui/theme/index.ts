export * from './colors';
export * from './layoutStyles';
export * from './metrics';
export * from './palette';
export * from './typography';
export * from './useIsStackedLayout';
