export * from './forecastFactory';
export * from './placeFactory';
