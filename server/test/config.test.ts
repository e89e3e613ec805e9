import { expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const DATABASE_URL = 'mysql://user@127.0.0.1/copriti';

it('names a missing variable', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

it('accepts spaces in FORECAST_MODELS', () => {
  expect(parseConfig({ DATABASE_URL, FORECAST_MODELS: 'icon_d2, ecmwf_ifs' }).FORECAST_MODELS).toEqual([
    'icon_d2',
    'ecmwf_ifs',
  ]);
});
