export * from './severeAlerts';
export * from './types';
