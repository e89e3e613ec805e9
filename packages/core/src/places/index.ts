export * from './coordinates';
export * from './types';
