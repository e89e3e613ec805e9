import type { JSONColumnType } from 'kysely';

export interface AlertTables {
  /** The last valid download of each upstream file. */
  alertDocuments: { name: string; fetchedAt: Date; body: Buffer };
  /** What the pushes with `deduplicationKey` announce. One row serves every device that got the same alerts. */
  alertPushContents: { deduplicationKey: string; alertKeys: JSONColumnType<string[]>; retainedUntil: Date };
}
