export * from './coordinates';
export * from './landmass';
export * from './searchText';
export * from './types';
