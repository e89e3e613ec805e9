import { getSearchForms, normalizeSearchText } from '@copriti/core/places';
import type { SqlDatabase } from '../database/SqlDatabase';
import { createPlaceholders, selectPlaces } from './placeRows';
import type { CatalogPlace, PlaceFilter } from './types';

const MAX_QUERY_LENGTH = 200;
const PROVINCE_ABBREVIATION_LENGTH = 2;

// The lowest rank is listed first.
const EXACT_RANK = 0;
const PREFIX_RANK = 1;
const WORD_RANK = 2;
const PROVINCE_RANK = 3;
const SECONDARY_NAME_PENALTY = 4;

interface Subquery {
  sql: string;
  params: string[];
}

/** Selects `place_id, is_secondary, match_rank`. Search forms contain no `%` or `_`, so LIKE needs no escaping. */
function buildNameSubquery(text: string): Subquery {
  const { keywords, compact } = getSearchForms(text);
  const wordsPattern = `% ${keywords.replaceAll(' ', '% ')}%`;
  return {
    sql: `SELECT place_id, is_secondary,
            CASE WHEN keywords = ? OR compact = ? THEN ${EXACT_RANK}
                 WHEN keywords LIKE ? OR compact LIKE ? THEN ${PREFIX_RANK}
                 ELSE ${WORD_RANK} END AS match_rank
          FROM place_names WHERE words LIKE ? OR compact LIKE ?`,
    params: [keywords, compact, `${keywords}%`, `${compact}%`, wordsPattern, `${compact}%`],
  };
}

/** Selects the provinces that `word` abbreviates, or whose capital's name it starts. */
function buildProvinceSubquery(word: string): Subquery {
  if (word.length === PROVINCE_ABBREVIATION_LENGTH) return { sql: 'SELECT upper(?)', params: [word] };
  return {
    sql: `SELECT province FROM places JOIN place_names ON place_id = id
          WHERE is_provincial_capital AND NOT is_secondary AND compact LIKE ?`,
    params: [`${word}%`],
  };
}

/** A partial name ranks last here, because "san pa" more likely starts San Paolo than means Palermo's province. */
function buildNameInProvinceSubquery(text: string, provinceWord: string): Subquery {
  const names = buildNameSubquery(text);
  const provinces = buildProvinceSubquery(provinceWord);
  return {
    sql: `SELECT place_id, is_secondary, iif(match_rank = ${EXACT_RANK}, ${EXACT_RANK}, ${PROVINCE_RANK})
          FROM places JOIN (${names.sql}) ON place_id = id WHERE province IN (${provinces.sql})`,
    params: [...names.params, ...provinces.params],
  };
}

export async function searchPlaces(
  database: SqlDatabase,
  query: string,
  { kinds, limit }: PlaceFilter,
): Promise<CatalogPlace[]> {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = normalizeSearchText(query).split(' ');
  const lastWord = words.at(-1);
  if (!lastWord) return [];

  const subqueries = [buildNameSubquery(query)];
  if (words.length > 1) subqueries.push(buildNameInProvinceSubquery(words.slice(0, -1).join(' '), lastWord));
  return selectPlaces(
    database,
    `JOIN (SELECT place_id, min(match_rank + is_secondary * ${SECONDARY_NAME_PENALTY}) AS best_rank
           FROM (${subqueries.map(({ sql }) => sql).join(' UNION ALL ')}) GROUP BY place_id) ON place_id = id
     WHERE kind IN (${createPlaceholders(kinds)})
     ORDER BY best_rank, population DESC, elevation_m DESC, id LIMIT ?`,
    [...subqueries.flatMap(({ params }) => params), ...kinds, limit],
  );
}
