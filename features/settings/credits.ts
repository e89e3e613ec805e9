/** `key` selects the description in `settings.credits.uses`. */
export const CREDITS = [
  { key: 'forecast', name: 'Open-Meteo.com', licence: 'CC BY 4.0', url: 'https://open-meteo.com/en/licence' },
  { key: 'ukModel', name: 'UK Met Office', licence: 'CC BY-SA 4.0', url: 'https://www.metoffice.gov.uk/' },
  { key: 'radar', name: 'Radar-DPC', licence: 'CC BY-SA 4.0', url: 'https://radar.protezionecivile.it/' },
  {
    key: 'bulletin',
    name: 'Protezione Civile',
    licence: 'CC BY 4.0',
    url: 'https://github.com/pcm-dpc/DPC-Bollettini-Criticita-Idrogeologica-Idraulica',
  },
  { key: 'warnings', name: 'MeteoAlarm', licence: 'CC BY 4.0', url: 'https://www.meteoalarm.org/' },
  { key: 'observations', name: 'METAR', licence: null, url: 'https://aviationweather.gov/' },
  { key: 'municipalities', name: 'ISTAT', licence: 'CC BY', url: 'https://www.istat.it/' },
  { key: 'positions', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  {
    key: 'coast',
    name: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'regions', name: 'Natural Earth', licence: null, url: 'https://www.naturalearthdata.com/' },
  { key: 'mapLibrary', name: 'Leaflet', licence: 'BSD-2-Clause', url: 'https://leafletjs.com/' },
  { key: 'font', name: 'Public Sans', licence: 'SIL OFL 1.1', url: 'https://github.com/uswds/public-sans' },
  {
    key: 'skyIcons',
    name: 'Weather Icons',
    licence: 'SIL OFL 1.1',
    url: 'https://github.com/erikflowers/weather-icons',
  },
  {
    key: 'icons',
    name: 'Material Design Icons',
    licence: 'Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
] as const;

export const LICENCE_URLS = {
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
};
