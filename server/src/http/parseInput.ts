import type { z } from 'zod';
import { HttpError } from './HttpError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Validates a request's query, path parameters or body. Throws a 400 that names the invalid parameters. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  throw new HttpError(400, descriptions.join('; '));
}
