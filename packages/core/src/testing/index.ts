export * from './alertFactory';
export * from './catalogProblems';
export * from './forecastFactory';
export * from './localeFactory';
export * from './placeFactory';
