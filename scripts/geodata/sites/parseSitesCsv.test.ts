import assert from 'node:assert/strict';
import { it } from 'node:test';
import { CORNO_GRANDE } from '../test/fixtures';
import { parseSitesCsv } from './parseSitesCsv';

const HEADER = 'id,kind,name,massif,lat,lon,elevation_m,is_road_pass,aliases';
const PEAK_ROW = 'peak-corno-grande,peak,Corno Grande,Gran Sasso,42.469,13.566,2912,,';

it('parses a peak', () => {
  assert.deepEqual(parseSitesCsv(`${HEADER}\n${PEAK_ROW}`), [CORNO_GRANDE]);
});

it('parses the road flag and the aliases of a pass', () => {
  const [site] = parseSitesCsv(
    `${HEADER}\npass-stelvio,pass,Stelvio,,46.529,10.453,2758,yes,Stilfser Joch | Stelvio Pass`,
  );
  assert.deepEqual([site?.isRoadPass, site?.aliases], [true, ['Stilfser Joch', 'Stelvio Pass']]);
});

it('accepts a byte order mark, CRLF and empty rows', () => {
  assert.deepEqual(parseSitesCsv(`\ufeff${HEADER}\r\n\r\n${PEAK_ROW}\r\n,,,,,,,,\r\n`), [CORNO_GRANDE]);
});

it('accepts the semicolons of an Italian spreadsheet', () => {
  assert.deepEqual(parseSitesCsv(`${HEADER}\n${PEAK_ROW}`.replaceAll(',', ';')), [CORNO_GRANDE]);
});

it('rejects an empty file', () => {
  assert.throws(() => parseSitesCsv(''), /no data rows/);
});

it('names a missing column', () => {
  assert.throws(() => parseSitesCsv(HEADER.replace('lat', 'y')), /lacks lat/);
});

const INVALID_ROWS: [string, string, RegExp][] = [
  ['swapped coordinates', 'peak-a,peak,A,,13.5,42.4,2000,,', /Line 3: lat is "13.5"/],
  ['an unknown kind', 'lake-a,lake,A,,42.4,13.5,2000,,', /Line 3: kind is "lake"/],
  ['a missing elevation', 'peak-a,peak,A,,42.4,13.5,,,', /Line 3: elevation_m is ""/],
  ['a pass without a road flag', 'pass-a,pass,A,,42.4,13.5,2000,,', /Line 3: is_road_pass is ""/],
  ['a duplicate id', PEAK_ROW, /Line 3: id "peak-corno-grande" is already used on line 2/],
  ['a truncated row', 'peak-a,peak,A', /line 3/],
];

for (const [title, row, expectedMessage] of INVALID_ROWS) {
  it(`rejects ${title} with its line number`, () => {
    assert.throws(() => parseSitesCsv([HEADER, PEAK_ROW, row].join('\n')), expectedMessage);
  });
}
