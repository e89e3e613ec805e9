import type { FeedbackInput } from '@copriti/core/feedback';
import type { IsoInstant } from '@copriti/core/time';
import type { SqlDatabase } from '@/services/database/SqlDatabase';

export type FeedbackStatus = 'queued' | 'sent' | 'failed';

export interface Feedback extends FeedbackInput {
  /** Also the request's idempotency key. */
  id: string;
  status: FeedbackStatus;
  /** The attempts that failed while the phone was online. */
  failureCount: number;
  createdAt: IsoInstant;
}

const SELECT_FEEDBACK = `SELECT id, type, message, email, status, failure_count AS failureCount,
  created_at AS createdAt FROM feedback`;

/** Newest first. */
export function listFeedback(database: SqlDatabase): Promise<Feedback[]> {
  return database.getAllAsync<Feedback>(`${SELECT_FEEDBACK} ORDER BY rowid DESC`, []);
}

/** Oldest first. */
export function listQueuedFeedback(database: SqlDatabase): Promise<Feedback[]> {
  return database.getAllAsync<Feedback>(`${SELECT_FEEDBACK} WHERE status = 'queued' ORDER BY rowid`, []);
}

export async function getFeedback(database: SqlDatabase, id: string): Promise<Feedback> {
  const feedback = await database.getFirstAsync<Feedback>(`${SELECT_FEEDBACK} WHERE id = ?`, [id]);
  if (!feedback) throw new Error(`No feedback has the id "${id}"`);
  return feedback;
}

export async function insertFeedback(
  database: SqlDatabase,
  { id, type, message, email, createdAt }: Omit<Feedback, 'status' | 'failureCount'>,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO feedback (id, type, message, email, created_at, status, failure_count)
     VALUES (?, ?, ?, ?, ?, 'queued', 0)`,
    [id, type, message, email, createdAt],
  );
}

export async function updateFeedbackStatus(
  database: SqlDatabase,
  { id, status, failureCount }: Pick<Feedback, 'id' | 'status' | 'failureCount'>,
): Promise<void> {
  await database.runAsync('UPDATE feedback SET status = ?, failure_count = ? WHERE id = ?', [
    status,
    failureCount,
    id,
  ]);
}
