import type { NotificationPrefs, PushKind } from '@copriti/core/notifications';

export const TOGGLE_KEYS = {
  rainSoon: 'rainSoon',
  alert: 'alerts',
  morningTip: 'morningTip',
  fridayOuting: 'fridayOuting',
  freshSnow: 'freshSnow',
} as const satisfies Record<PushKind, keyof NotificationPrefs>;

export function hasEnabledToggle(prefs: NotificationPrefs): boolean {
  return Object.values(TOGGLE_KEYS).some((key) => prefs[key]);
}

export function disableToggles(prefs: NotificationPrefs): NotificationPrefs {
  return { ...prefs, ...Object.fromEntries(Object.values(TOGGLE_KEYS).map((key) => [key, false])) };
}
