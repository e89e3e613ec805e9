import { createPlace } from '../testing';
import { getAlertLocation } from './alertLocation';

describe('getAlertLocation', () => {
  it("rounds a device's position", () => {
    expect(getAlertLocation(createPlace({ kind: 'current' }))).toEqual({
      lat: 44.49,
      lon: 11.34,
      municipality: 'Bologna',
    });
  });

  it('names no municipality for a mountain site', () => {
    expect(getAlertLocation(createPlace({ kind: 'peak' }))).toEqual({ lat: 44.49, lon: 11.34 });
  });
});
