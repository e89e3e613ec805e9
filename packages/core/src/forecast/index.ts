export * from './cacheAge';
export * from './hourRuns';
export * from './selectors';
export * from './skyCondition';
export * from './summary';
export * from './types';
export * from './weekDates';
