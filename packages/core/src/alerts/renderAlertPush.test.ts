import { createAlert, findCatalogProblems, getTestTime } from '../testing';
import { toIsoInstant } from '../time';
import { ALERT_CATALOG } from './catalog';
import { renderAlertPush } from './renderAlertPush';

const TOMORROW = {
  validFrom: toIsoInstant(getTestTime('00:00', 1)),
  validTo: toIsoInstant(getTestTime('23:59', 1)),
};

describe('renderAlertPush', () => {
  it('has a complete catalog', () => {
    expect(findCatalogProblems(ALERT_CATALOG)).toEqual([]);
  });

  it('names the level, town, phenomenon, window and issuer', () => {
    expect(renderAlertPush([createAlert()], 'Ancona', 'it')).toEqual({
      title: 'Allerta arancione ad Ancona',
      body: 'Temporali, giovedì dalle 06:00 alle 18:00.\nFonte: Protezione Civile.',
    });
  });

  it('puts simultaneous risks on one line and names a lower level', () => {
    const alerts = [
      createAlert(),
      createAlert({ phenomenon: 'flood' }),
      createAlert({ ...TOMORROW, level: 'yellow' }),
    ] as const;
    expect(renderAlertPush(alerts, 'Bologna', 'en').body.split('\n')).toEqual([
      'Thunderstorms, river floods, Thursday from 06:00 to 18:00.',
      'Yellow alert: thunderstorms, Friday from 00:00 to 23:59.',
      'Source: Italian Civil Protection.',
    ]);
  });

  it('words a MeteoAlarm warning as regional', () => {
    const warning = createAlert({ source: 'meteoalarm', phenomenon: 'wind', validTo: TOMORROW.validTo });
    expect(renderAlertPush([warning], 'Bologna', 'en')).toEqual({
      title: 'Orange warning in Bologna',
      body: 'Wind, from Thursday 06:00 to Friday 23:59.\nRegional warning from the Aeronautica Militare, via MeteoAlarm.',
    });
  });
});
