import type { Locale } from '@copriti/core/locale';
import type { PushData, PushText, SubscribedPlace } from '@copriti/core/notifications';
import type { ClockTime } from '@copriti/core/time';
import type { Generated, JSONColumnType, SqlBool } from 'kysely';
import type { PushPlatform } from './pushSender';

export type PushToggle = 'rainSoon' | 'alerts' | 'morningTip' | 'fridayOuting' | 'freshSnow';

type OptionalPlaceColumn = JSONColumnType<SubscribedPlace | null, string | null, string | null>;

interface SubscriptionTable extends Locale, Record<PushToggle, SqlBool> {
  id: Generated<number>;
  /** The SHA-256 of `pushToken`, which is too long for a unique key. */
  tokenHash: Buffer;
  pushToken: string;
  platform: PushPlatform;
  morningTime: ClockTime;
  primaryPlace: JSONColumnType<SubscribedPlace>;
  outingPlace: OptionalPlaceColumn;
  snowPlace: OptionalPlaceColumn;
  primaryPlaceId: string;
  /** The pixel of `primaryPlace`. */
  radarPixelIndex: number;
  updatedAt: Date;
}

interface PushOutboxTable extends PushText {
  id: Generated<number>;
  subscriptionId: number;
  deduplicationKey: string;
  deduplicationSeconds: number;
  data: JSONColumnType<PushData>;
  isAudibleAtNight: SqlBool;
  expiresAt: Date;
  isSent: Generated<SqlBool>;
  /** The end of the lease or of the retry delay. */
  nextAttemptAt: Date;
  /** Before `isSent`, the deadline for sending. After it, the end of deduplication. */
  retainedUntil: Date;
}

export interface NotificationTables {
  subscriptions: SubscriptionTable;
  pushOutbox: PushOutboxTable;
  /** What the pushes with `deduplicationKey` announce. One row serves every device that got the same alerts. */
  alertPushContents: { deduplicationKey: string; alertKeys: JSONColumnType<string[]>; retainedUntil: Date };
}
