export * from './adviceFactory';
export * from './alertFactory';
export * from './catalogProblems';
export * from './forecastFactory';
export * from './hourSpans';
export * from './localeFactory';
export * from './outingFactory';
export * from './placeFactory';
