import type { PushData, PushKind } from '@copriti/core/notifications';
import type { Href } from 'expo-router';
import { getPlanRoute } from '../plans/planRoute';

interface PushTarget extends PushData {
  /** Whether `placeId` is one of the user's towns, which the tabs then describe. */
  isUserTown: boolean;
}

function getTodayRoute({ placeId, isUserTown }: PushTarget): Href {
  return isUserTown ? '/' : `/place/${placeId}`;
}

/** The screen that a tap on each kind of push opens. */
export const PUSH_ROUTES: Record<PushKind, (target: PushTarget) => Href> = {
  rainSoon: getTodayRoute,
  alert: ({ placeId }) => `/place/${placeId}/alerts`,
  morningTip: getTodayRoute,
  fridayOuting: ({ placeId, date }) =>
    getPlanRoute({ activityKey: 'dayTrip', placeId, fromDate: date, toDate: date }),
  freshSnow: ({ placeId }) => `/ski-area/${placeId}`,
};
