import { groupBy } from '@copriti/core/collections';
import { getDistanceKm } from '@copriti/core/places';
import type { PlaceRecord } from '../PlaceRecord';
import type { Reference } from './readReferences';

function summarizeErrors(measure: string, errors: number[]): string[] {
  if (errors.length === 0) return [];
  const sortedErrors = [...errors].sort((first, second) => first - second);
  const [median, p99, max] = [0.5, 0.99, 1].map((fraction) =>
    sortedErrors[Math.round(fraction * (errors.length - 1))]?.toFixed(2),
  );
  return [`  ${measure}: ${errors.length} rows, median ${median}, 99th percentile ${p99}, maximum ${max}`];
}

/** The lines of a report on position and elevation errors against each reference file. */
export function measureMunicipalities(municipalities: PlaceRecord[], references: Reference[]): string[] {
  const placesById = new Map(municipalities.map((place) => [place.id, place]));
  const municipalityReferences = references.filter(({ kind }) => kind === 'municipality');
  return [...groupBy(municipalityReferences, ({ fileName }) => fileName)].flatMap(([fileName, rows]) => {
    const pairs = rows.flatMap((reference) => {
      const place = placesById.get(reference.istatCode);
      return place ? [{ place, reference }] : [];
    });
    const distancesKm = pairs.map(({ place, reference }) => getDistanceKm(place, reference));
    const elevationErrorsM = pairs.flatMap(({ place, reference }) =>
      reference.elevationM === null ? [] : [Math.abs(place.elevationM - reference.elevationM)],
    );
    return [
      `${fileName}: ${pairs.length} of ${rows.length} municipalities found`,
      ...summarizeErrors('position error (km)', distancesKm),
      ...summarizeErrors('elevation error (m)', elevationErrorsM),
    ];
  });
}
