import type { Clock } from '@copriti/core/time';
import type { ApiClient } from './api/apiClient';
import type { Connectivity } from './connectivity/Connectivity';
import type { SqlDatabase } from './database/SqlDatabase';
import type { DateTimePicker } from './pickers/DateTimePicker';
import type { PlaceCatalog } from './places/placeCatalog';
import type { PushGateway } from './push/PushGateway';
import type { SettingsStore } from './settings/settingsStore';

/** Everything outside React that screens depend on. An entry point or a test constructs it. */
export interface Services {
  api: ApiClient;
  clock: Clock;
  connectivity: Connectivity;
  database: SqlDatabase;
  dateTimePicker: DateTimePicker;
  placeCatalog: PlaceCatalog;
  pushGateway: PushGateway;
  settingsStore: SettingsStore;
}
