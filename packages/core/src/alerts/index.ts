export * from './alertLocation';
export * from './alertOrder';
export * from './alertWording';
export * from './renderAlertPush';
export * from './severeAlerts';
export * from './types';
