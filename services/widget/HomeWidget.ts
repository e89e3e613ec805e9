import type { WidgetEntry } from '@copriti/core/widget';

/** The name under which app.json declares the widget for both platforms. */
export const WIDGET_NAME = 'CopritiWidget';
/** The link that a tap on the widget opens. */
export const WIDGET_URL = 'copriti://primary-town';

export interface HomeWidget {
  platform: 'android' | 'ios';
  /** How many hourly entries the platform can hold and show without running the app. */
  maxHourCount: number;
  publishEntries: (entries: readonly WidgetEntry[]) => Promise<void>;
  /** Lets the system call `refresh` while the app is closed. Call it at module scope of the entry point. */
  registerRefreshTask: (refresh: () => Promise<void>) => void;
  /** Opens the launcher's prompt that adds the widget; `false` when the launcher has none. Absent on iOS. */
  requestPin?: () => Promise<boolean>;
}
