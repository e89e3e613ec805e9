import type { FeedbackInput } from '@copriti/core/feedback';
import type { Generated } from 'kysely';

interface FeedbackTable extends FeedbackInput {
  id: Generated<number>;
  /** The SHA-256 of the idempotency key and the content; `null` for a request without a key. */
  requestHash: Buffer | null;
  createdAt: Date;
  attemptCount: Generated<number>;
  /** `null` once the SMTP server has accepted the message. */
  nextAttemptAt: Date | null;
}

export interface FeedbackTables {
  feedback: FeedbackTable;
}
