import type { Clock } from '@copriti/core/time';
import type { Appearance } from 'react-native';
import type { ApiClient } from './api/apiClient';
import type { Connectivity } from './connectivity/Connectivity';
import type { SqlDatabase } from './database/SqlDatabase';
import type { Locator } from './location/Locator';
import type { DateTimePicker } from './pickers/DateTimePicker';
import type { PlaceCatalog } from './places/placeCatalog';
import type { PushGateway } from './push/PushGateway';
import type { ReminderScheduler } from './reminders/ReminderScheduler';
import type { SettingsStore } from './settings/settingsStore';
import type { PageView } from './webView/PageView';
import type { HomeWidget } from './widget/HomeWidget';

/** Everything outside React that screens depend on. An entry point or a test constructs it. */
export interface Services {
  api: ApiClient;
  apiUrl: string;
  /** Makes native pickers, dialogs and keyboards follow the theme setting. */
  appearance: Pick<typeof Appearance, 'setColorScheme'>;
  clock: Clock;
  connectivity: Connectivity;
  database: SqlDatabase;
  dateTimePicker: DateTimePicker;
  homeWidget: HomeWidget;
  locator: Locator;
  PageView: PageView;
  placeCatalog: PlaceCatalog;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  settingsStore: SettingsStore;
}
