import type { ForecastPoint } from '@copriti/core/places';

export interface Station extends ForecastPoint {
  /** The airport's ICAO code. */
  id: string;
  name: string;
}

/** Model-written. The order spreads any prefix over the country, since `ACCURACY_STATION_COUNT` selects one. */
export const STATIONS: readonly Station[] = [
  { id: 'LIPE', name: 'Bologna', lat: 44.53, lon: 11.3, elevationM: 37 },
  { id: 'LIRF', name: 'Roma Fiumicino', lat: 41.8, lon: 12.24, elevationM: 4 },
  { id: 'LICJ', name: 'Palermo', lat: 38.18, lon: 13.09, elevationM: 20 },
  { id: 'LIML', name: 'Milano Linate', lat: 45.45, lon: 9.28, elevationM: 107 },
  { id: 'LIRN', name: 'Napoli', lat: 40.89, lon: 14.29, elevationM: 90 },
  { id: 'LIEE', name: 'Cagliari', lat: 39.25, lon: 9.05, elevationM: 4 },
  { id: 'LIMF', name: 'Torino', lat: 45.2, lon: 7.65, elevationM: 301 },
  { id: 'LIBD', name: 'Bari', lat: 41.14, lon: 16.76, elevationM: 54 },
  { id: 'LIPZ', name: 'Venezia', lat: 45.51, lon: 12.35, elevationM: 2 },
  { id: 'LIRQ', name: 'Firenze', lat: 43.81, lon: 11.2, elevationM: 44 },
  { id: 'LICC', name: 'Catania', lat: 37.47, lon: 15.07, elevationM: 12 },
  { id: 'LIMJ', name: 'Genova', lat: 44.41, lon: 8.84, elevationM: 4 },
  { id: 'LIPY', name: 'Ancona', lat: 43.62, lon: 13.36, elevationM: 15 },
  { id: 'LICA', name: 'Lamezia Terme', lat: 38.91, lon: 16.24, elevationM: 12 },
  { id: 'LIEO', name: 'Olbia', lat: 40.9, lon: 9.52, elevationM: 11 },
  { id: 'LIPX', name: 'Verona', lat: 45.4, lon: 10.89, elevationM: 73 },
  { id: 'LIBP', name: 'Pescara', lat: 42.43, lon: 14.18, elevationM: 15 },
  { id: 'LIPQ', name: 'Trieste', lat: 45.83, lon: 13.47, elevationM: 12 },
  { id: 'LIBR', name: 'Brindisi', lat: 40.66, lon: 17.95, elevationM: 14 },
  { id: 'LIRP', name: 'Pisa', lat: 43.68, lon: 10.39, elevationM: 2 },
];
