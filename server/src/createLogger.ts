import { type DestinationStream, type Logger, pino } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  stack?: string[];
  cause?: LoggedError;
}

/**
 * Drivers attach statements and addresses to their errors, which can hold a token or a position, so only
 * the listed fields are logged. A MySQL message quotes the offending value and is replaced by its code.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.name,
    message: 'sqlMessage' in error && 'code' in error ? String(error.code) : error.message,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
