import assert from 'node:assert/strict';
import { it } from 'node:test';
import { elevationSchema } from './elevation';

for (const text of [
  '2912',
  '2.912',
  '2,912',
  '2 912',
  '2912m',
  '2912 m',
  '2.912 m s.l.m.',
  '2911.6',
  '2912,40',
  '2.912,0',
]) {
  it(`parses "${text}" as 2912 m`, () => {
    assert.equal(elevationSchema.parse(text), 2912);
  });
}

for (const text of ['', '2.9', '2.91', '2912;2914', '2900-2912', '2912 ft', '9554', '-2912', 'circa 2900']) {
  it(`rejects "${text}"`, () => {
    assert.equal(elevationSchema.safeParse(text).success, false);
  });
}
