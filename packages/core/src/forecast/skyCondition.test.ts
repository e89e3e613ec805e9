import { getSkyCondition } from './skyCondition';

it.each([
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'overcast'],
  [48, 'fog'],
  [53, 'drizzle'],
  [80, 'rain'],
  [65, 'heavyRain'],
  [86, 'snow'],
  [99, 'storm'],
])('maps weatherCode %i to %s', (weatherCode, expected) => {
  expect(getSkyCondition(weatherCode)).toBe(expected);
});
