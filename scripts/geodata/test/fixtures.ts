import type { Site } from '../sites/types';

export const CORNO_GRANDE: Site = {
  id: 'peak-corno-grande',
  kind: 'peak',
  name: 'Corno Grande',
  massif: 'Gran Sasso',
  lat: 42.469,
  lon: 13.566,
  elevationM: 2912,
  isRoadPass: false,
  aliases: [],
};
