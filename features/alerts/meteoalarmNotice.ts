/** MeteoAlarm's terms prescribe this wording, so it is not translated. */
export const METEOALARM_NOTICE =
  'Time delays between this website and the www.meteoalarm.org website are possible. For the most up-to-date awareness information as published by the participating National Meteorological and Hydrological Services, please refer to www.meteoalarm.org.';
