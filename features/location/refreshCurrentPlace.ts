import { type Coordinates, CURRENT_PLACE_ID, type Place, roundPosition } from '@copriti/core/places';
import type { Services } from '@/services/Services';
import type { PlaceCatalog } from '@/services/places/placeCatalog';
import { TOWN_KINDS } from '../places/userPlaces';
import { isInItaly } from './isInItaly';

export type FixStatus = 'located' | 'outsideItaly' | 'unavailable' | 'denied';

export const FOLLOW_ME_OFF = { followMe: false, currentPlace: null };

async function findCurrentPlace(placeCatalog: PlaceCatalog, position: Coordinates): Promise<Place | null> {
  if (!isInItaly(position)) return null;
  const [town] = await placeCatalog.findNearestPlaces(position, { kinds: TOWN_KINDS, limit: 1 });
  if (!town) return null;
  const { name, province, region, elevationM } = town;
  return {
    id: CURRENT_PLACE_ID,
    kind: 'current',
    name,
    province,
    region,
    ...roundPosition(position),
    elevationM,
  };
}

/** Takes a fix and stores it as `currentPlace`. A failed fix keeps the last one; a denial turns follow me off. */
export async function refreshCurrentPlace({
  locator,
  placeCatalog,
  settingsStore,
}: Services): Promise<FixStatus> {
  const position = await locator.getPosition();
  if (position === 'unavailable') return position;
  if (position === 'denied') {
    await settingsStore.updateSettings(FOLLOW_ME_OFF);
    return position;
  }

  const currentPlace = await findCurrentPlace(placeCatalog, position);
  // Follow me may have been turned off while the fix was pending.
  if (settingsStore.getSettings().followMe) await settingsStore.updateSettings({ currentPlace });
  return currentPlace ? 'located' : 'outsideItaly';
}
