/** An error whose `message` is sent to the client as the problem's `detail`. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(status: number, message: string, options: { retryAfterMs?: number } = {}) {
    super(message);
    this.status = status;
    this.retryAfterMs = options.retryAfterMs;
  }
}
