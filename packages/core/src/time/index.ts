export * from './calendarDate';
export * from './durations';
export * from './instant';
export * from './romeTime';
