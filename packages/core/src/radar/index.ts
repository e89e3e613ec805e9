export * from './frameAge';
export * from './palette';
