import { findAlertSituation } from './alert';
import {
  findFogSituation,
  findFrostSituation,
  findGaleSituation,
  findHeatSituation,
  findSnowSituation,
  findStormSituation,
  findWindSituation,
} from './hazards';
import { findImminentRainSituation } from './imminentRain';
import { findPossibleRainSituation, findRainSituation, findRecentRainSituation } from './rain';
import { getSkySituation } from './sky';
import { findLayersSituation, findTemperatureChangeSituation } from './temperature';
import type { Situation, SituationContext } from './types';

const FINDERS_BY_PRIORITY = [
  findAlertSituation,
  findImminentRainSituation,
  findStormSituation,
  findSnowSituation,
  findRainSituation,
  findGaleSituation,
  findPossibleRainSituation,
  findWindSituation,
  findHeatSituation,
  findFrostSituation,
  findFogSituation,
  findTemperatureChangeSituation,
  findLayersSituation,
  findRecentRainSituation,
];

export function selectSituation(context: SituationContext): Situation {
  for (const findSituation of FINDERS_BY_PRIORITY) {
    const situation = findSituation(context);
    if (situation) return situation;
  }
  return getSkySituation(context);
}
