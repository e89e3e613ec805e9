import type { Locale } from '../locale';
import type { Place } from '../places';
import type { CalendarDate, ClockTime } from '../time';

export interface NotificationPrefs {
  rainSoon: boolean;
  alerts: boolean;
  morningTip: boolean;
  morningTime: ClockTime;
  fridayOuting: boolean;
  outingPlaceId: string | null;
  freshSnow: boolean;
  snowPlaceId: string | null;
}

export type SubscribedPlace = Pick<Place, 'id' | 'kind' | 'name' | 'lat' | 'lon' | 'elevationM'>;

/** Everything that the server stores for a device, apart from its token and platform. */
export interface PushPreferences extends Locale, Omit<NotificationPrefs, 'outingPlaceId' | 'snowPlaceId'> {
  /** The target of rain soon, alerts and the morning tip: the follow-me position, else the first saved place. */
  primaryPlace: SubscribedPlace;
  outingPlace: SubscribedPlace | null;
  snowPlace: SubscribedPlace | null;
}

export const PUSH_KINDS = ['rainSoon', 'alert', 'morningTip', 'fridayOuting', 'freshSnow'] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** Android has one channel per push kind, and `silent` for the pushes of the night. */
export const ANDROID_CHANNEL_IDS = [...PUSH_KINDS, 'silent'] as const;
export type AndroidChannelId = (typeof ANDROID_CHANNEL_IDS)[number];

/** The custom data of a push, from which the app chooses the screen to open. */
export interface PushData {
  kind: PushKind;
  placeId: string;
  /** The day that a `fridayOuting` push describes. */
  date?: CalendarDate;
}

export interface PushText {
  title: string;
  body: string;
}
