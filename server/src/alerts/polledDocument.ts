import type { EpochMs } from '@copriti/core/time';
import type { ServerContext } from '../feature';
import { fetchUpstream } from '../upstream/fetchUpstream';

const NOT_MODIFIED = 304;

export type DocumentContext = Pick<ServerContext, 'database' | 'clock' | 'logger'>;

interface DocumentOptions<Value> {
  name: string;
  /** Throws when `body` must not replace `previous`. */
  parseBody: (body: Buffer, previous: Value | null) => Value | Promise<Value>;
  timeoutMs?: number;
}

/** An upstream file whose last valid version is kept parsed in memory, and unparsed in MySQL. */
export interface PolledDocument<Value> {
  /** The same object until the file changes. */
  getValue: () => Value | null;
  getCheckedAt: () => EpochMs | null;
  /** Loads the stored version, unless a version is already in memory. Never rejects. */
  restoreValue: () => Promise<void>;
  /** A failure keeps the value. */
  refreshValue: (url: URL) => Promise<void>;
}

export function createPolledDocument<Value>(
  { database, clock, logger }: DocumentContext,
  { name, parseBody, timeoutMs }: DocumentOptions<Value>,
): PolledDocument<Value> {
  let value: Value | null = null;
  let checkedAt: EpochMs | null = null;
  let storedBody: Buffer | null = null;
  let etag: string | null = null;

  async function replaceValue(body: Buffer): Promise<void> {
    value = await parseBody(body, value);
    const row = { name, body, fetchedAt: new Date(clock.getTime()) };
    await database.replaceInto('alertDocuments').values(row).execute();
    storedBody = body;
    logger.info({ document: name }, 'alert document updated');
  }

  return {
    getValue: () => value,
    getCheckedAt: () => checkedAt,

    async restoreValue() {
      if (value !== null) return;
      try {
        const query = database.selectFrom('alertDocuments').selectAll().where('name', '=', name);
        const row = await query.executeTakeFirst();
        if (!row) return;
        value = await parseBody(row.body, null);
        checkedAt = row.fetchedAt.getTime();
        storedBody = row.body;
      } catch (error) {
        logger.error({ err: error, document: name }, 'stored alert document not restored');
      }
    },

    async refreshValue(url) {
      const response = await fetchUpstream(url, {
        timeoutMs,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      if (response.status !== NOT_MODIFIED) {
        if (!storedBody?.equals(response.body)) await replaceValue(response.body);
        etag = response.headers.get('ETag');
      }
      checkedAt = clock.getTime();
    },
  };
}
