export * from './buildWidgetEntries';
export * from './types';
