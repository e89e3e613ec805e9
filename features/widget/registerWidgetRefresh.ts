import type { Place } from '@copriti/core/places';
import { toEpochMs } from '@copriti/core/time';
import { buildWidgetEntries } from '@copriti/core/widget';
import type { Services } from '@/services/Services';
import { type CachedResource, readCacheEntry, refreshCacheEntry } from '@/services/cache/responseCache';
import type { LoadServices } from '@/services/servicesLoader';
import type { HomeWidget } from '@/services/widget/HomeWidget';
import { getAlertsResource } from '../alerts/alertsResource';
import { getForecastResource } from '../forecast/forecastResource';
import { listSavedPlaces } from '../places/savedPlaceRepository';
import { listUserTowns } from '../places/userPlaces';
import { getWidgetPreferences } from './widgetPreferences';

async function readPrimaryPlace({ database, settingsStore }: Services): Promise<Place | undefined> {
  return listUserTowns(settingsStore.getSettings(), await listSavedPlaces(database))[0];
}

/** Reads the place anew, because the user can change it during a slow request. */
async function publishCachedEntries(services: Services): Promise<void> {
  const { clock, homeWidget, settingsStore } = services;
  const place = await readPrimaryPlace(services);
  const forecastEntry = place && (await readCacheEntry(services, getForecastResource(place)));
  const alertsEntry = place && (await readCacheEntry(services, getAlertsResource(place)));
  await homeWidget.publishEntries(
    buildWidgetEntries({
      ...getWidgetPreferences(place, settingsStore.getSettings()),
      forecast: forecastEntry?.data,
      alerts: alertsEntry?.data.alerts,
      now: clock.getTime(),
      maxHourCount: homeWidget.maxHourCount,
    }),
  );
}

/** Returns whether the cached entry was replaced. After a failure the widget keeps it and states its age. */
async function refreshStaleEntry<Data>(services: Services, resource: CachedResource<Data>): Promise<boolean> {
  const entry = await readCacheEntry(services, resource);
  if (entry && services.clock.getTime() - toEpochMs(entry.fetchedAt) < resource.staleTimeMs) return false;
  return refreshCacheEntry(services, resource).then(
    () => true,
    () => false,
  );
}

async function refreshWidget(services: Services): Promise<void> {
  // A widget that was just added or resized must not wait for the network.
  await publishCachedEntries(services);

  const place = await readPrimaryPlace(services);
  if (!place) return;
  const [hasNewForecast, hasNewAlerts] = await Promise.all([
    refreshStaleEntry(services, getForecastResource(place)),
    refreshStaleEntry(services, getAlertsResource(place)),
  ]);
  if (hasNewForecast || hasNewAlerts) await publishCachedEntries(services);
}

/** The system can start the bundle only to run this task, so it is registered before the services are ready. */
export function registerWidgetRefresh(homeWidget: HomeWidget, loadServices: LoadServices): void {
  homeWidget.registerRefreshTask(async () => refreshWidget(await loadServices()));
}
