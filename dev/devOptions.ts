import type { PushPermission } from '@/services/push/PushGateway';
import type { Settings } from '@/services/settings/settings';
import type { SettingsStore } from '@/services/settings/settingsStore';
import type { HomeWidget } from '@/services/widget/HomeWidget';
import type { FakeLocator } from './createFakeLocator';

/** What an end-to-end test sets before the app loads. */
export interface DevOptions {
  apiUrl?: string;
  position?: FakeLocator['position'];
  pushPermission?: PushPermission;
  /** Skips onboarding on the first launch. */
  seed?: { placeIds: string[]; settings: Partial<Settings> };
  widgetPlatform?: HomeWidget['platform'];
}

declare global {
  var copritiDevOptions: DevOptions | undefined;
  var copritiDevFontScale: number | undefined;
  var copritiDevSettingsStore: SettingsStore;
}

export function getDevOptions(): DevOptions {
  return globalThis.copritiDevOptions ?? {};
}
