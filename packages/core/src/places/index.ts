export * from './coordinates';
export * from './isTown';
export * from './landmass';
export * from './searchText';
export * from './types';
