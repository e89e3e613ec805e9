export * from './alertLocation';
export * from './alertOrder';
export * from './alertValidity';
export * from './alertWording';
export * from './renderAlertPush';
export * from './types';
