export * from './calendarNames';
export * from './compass';
export * from './dialects';
export * from './text';
export * from './types';
export * from './units';
