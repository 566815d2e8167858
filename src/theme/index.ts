export * from './context';
export * from './metrics';
export * from './palette';
export * from './typography';
