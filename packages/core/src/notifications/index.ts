export * from './quietTime';
export * from './types';
