export interface StandInZone {
  code: string;
  name: string;
  bounds: [west: number, south: number, east: number, north: number];
  municipality: string;
}

function defineZone(
  code: string,
  name: string,
  municipality: string,
  bounds: StandInZone['bounds'],
): StandInZone {
  return { code, name, municipality, bounds };
}

/** Rectangles that together cover Italy. Where two overlap, the first one applies. */
export const STAND_IN_ZONES = [
  defineZone('VDAo-A', 'Valle centrale', 'Aosta', [6.7, 45.5, 7.95, 46.1]),
  defineZone('Ligu-B', 'Costa ligure', 'Genova', [7.7, 43.7, 10, 44.55]),
  defineZone('Piem-L', 'Pianura torinese', 'Torino', [6.5, 43.7, 8.75, 46.6]),
  defineZone('Tren-A', 'Alto Adige', 'Bolzano/Bozen', [10.5, 45.75, 11.9, 47.2]),
  defineZone('Lomb-09', 'Pianura milanese', 'Milano', [8.75, 45.1, 10.85, 46.8]),
  defineZone('Friu-D', 'Carso', 'Trieste', [12.55, 45.5, 14, 46.8]),
  defineZone('Vene-F', 'Pianura veneta', 'Venezia', [10.85, 44.95, 12.8, 47.2]),
  defineZone('Emil-C2', 'Collina bolognese', 'Bologna', [11, 44.15, 11.7, 44.55]),
  defineZone('Emil-D1', 'Pianura bolognese', 'Bologna', [11, 44.55, 11.7, 44.95]),
  defineZone('Emil-B2', 'Costa romagnola', 'Rimini', [11.7, 43.95, 12.8, 44.95]),
  defineZone('Emil-H2', 'Pianura parmense', 'Parma', [8.75, 44.2, 11, 45.1]),
  defineZone('Marc-4', 'Costa marchigiana', 'Ancona', [12.8, 42.85, 14, 44.1]),
  defineZone('Umbr-A', 'Alto Tevere', 'Perugia', [12, 42.45, 13.2, 43.6]),
  defineZone('Tosc-A3', 'Valdarno', 'Firenze', [9.6, 42.2, 12.8, 44.2]),
  defineZone('Abru-B', 'Conca aquilana', "L'Aquila", [13.2, 41.85, 14.8, 42.85]),
  defineZone('Moli-B', 'Colline molisane', 'Campobasso', [14, 41.4, 15.1, 42.3]),
  defineZone('Lazi-D', 'Bacini di Roma', 'Roma', [11.4, 41.7, 13.2, 42.5]),
  defineZone('Lazi-F', 'Costa laziale', 'Roma', [12, 40.7, 13.85, 41.85]),
  defineZone('Camp-1', 'Piana campana', 'Napoli', [13.85, 39.95, 15.5, 41.85]),
  defineZone('Basi-B', 'Colline lucane', 'Potenza', [15.5, 39.95, 16.75, 40.95]),
  defineZone('Cala-2', 'Versante tirrenico', 'Cosenza', [15.6, 37.8, 17.3, 39.95]),
  defineZone('Pugl-C', 'Puglia centrale', 'Bari', [15.1, 39.7, 18.7, 42.3]),
  defineZone('Sici-I', 'Versante ionico', 'Catania', [11.8, 35.3, 15.6, 38.9]),
  defineZone('Sard-B', 'Campidano', 'Cagliari', [8, 38.8, 10, 41.4]),
];
