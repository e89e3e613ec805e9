export * from './calendarNames';
export * from './compass';
export * from './cyclicItem';
export * from './dialects';
export * from './text';
export * from './types';
export * from './units';
