import { describe, expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { listForecastVariables, SKY_VARIABLES } from '../../src/forecast/modelHours';
import {
  buildForecastUrl,
  getRequestWeight,
  requestModelHours,
} from '../../src/forecast/openMeteo/openMeteoClient';
import { parseModelHours } from '../../src/forecast/openMeteo/parseModelHours';

function createRequest(elevationM = 54, models = ['ecmwf_ifs', 'ecmwf_ifs025']) {
  return {
    points: [{ lat: 44.5, lon: 11.34, elevationM }],
    models,
    variables: listForecastVariables(elevationM),
  };
}

function parseFirstHour(columns: object) {
  const body = Buffer.from(JSON.stringify({ hourly: { time: [0, 3600], ...columns } }));
  return parseModelHours(body, createRequest())[0]![0]!.models;
}

describe('parseModelHours', () => {
  it('moves precipitation back by one hour and leaves temperature', () => {
    const [values] = parseFirstHour({ temperature_2m_ecmwf_ifs: [13, 12], precipitation_ecmwf_ifs: [0, 2] });
    expect(values).toMatchObject({ tempC: 13, precipMm: 2 });
  });

  it.each([
    [[1, 95], 95],
    [[95, 1], 3],
    [[45, 1], 45],
  ])('reads the codes %j as %i for the hour between them', (codes, expected) => {
    expect(parseFirstHour({ weather_code_ecmwf_ifs: codes })[0]?.weatherCode).toBe(expected);
  });

  it("separates a model whose name is a prefix of another's", () => {
    const models = parseFirstHour({ temperature_2m_ecmwf_ifs025: [9, 9] });
    expect(models.map((values) => values.tempC)).toEqual([undefined, 9]);
  });

  it('reads unsuffixed keys as one model', () => {
    expect(parseFirstHour({ temperature_2m: [9, 9] }).map((values) => values.tempC)).toEqual([9]);
  });

  it('reads null as an absent value', () => {
    expect(parseFirstHour({ snow_depth_ecmwf_ifs: [null, null] })[0]?.snowDepthM).toBeUndefined();
  });

  it('rejects a plain-text body', () => {
    expect(() => parseModelHours(Buffer.from('Unexpected error'), createRequest())).toThrow('not valid JSON');
  });

  it('rejects a response with fewer locations than points', () => {
    expect(() => parseModelHours(Buffer.from('[]'), createRequest())).toThrow('0 locations, expected 1');
  });
});

describe('request', () => {
  it.each([
    [1499, undefined],
    [1500, 'wind_speed_850hPa'],
    [2912, 'wind_speed_700hPa'],
    [4478, 'wind_speed_600hPa'],
  ])('at %i m asks for the pressure level variable %s', (elevationM, expected) => {
    const variables = buildForecastUrl({}, createRequest(elevationM)).searchParams.get('hourly')!.split(',');
    expect(variables.find((name) => name.endsWith('hPa'))).toBe(expected);
  });

  it('goes to the customer host when there is an API key', () => {
    expect(buildForecastUrl({ OPEN_METEO_API_KEY: 'key' }, createRequest()).host).toBe(
      'customer-api.open-meteo.com',
    );
  });

  it('carries the API key in a header', async () => {
    let receivedKey;
    const upstream = await listenOnLoopback((request, response) => {
      receivedKey = request.headers['x-api-key'];
      response.end('{"hourly":{"time":[]}}');
    });
    onTestFinished(upstream.close);
    await requestModelHours({ OPEN_METEO_URL: upstream.url, OPEN_METEO_API_KEY: 'key' }, createRequest());
    expect(receivedKey).toBe('key');
  });

  it('weighs 5.5 with five models', () => {
    expect(getRequestWeight(createRequest(54, ['a', 'b', 'c', 'd', 'e']))).toBe(5.5);
  });

  it('weighs at least 1 for each point', () => {
    expect(getRequestWeight({ ...createRequest(54, ['a']), variables: SKY_VARIABLES })).toBe(1);
  });
});
