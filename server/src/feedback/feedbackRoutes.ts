import {
  FEEDBACK_TYPES,
  getMessageError,
  isEmailValid,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
  normalizeFeedback,
} from '@copriti/core/feedback';
import { HOUR_MS } from '@copriti/core/time';
import { json, type IRouter } from 'express';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { ServerContext } from '../feature';
import { parseInput } from '../http/parseInput';
import { limitRequestRate } from '../http/rateLimit';
import { describeJson, describeProblem } from '../http/schemas';
import type { FeedbackRepository } from './feedbackRepository';

/** Holds the longest message even when every code point is escaped as a surrogate pair. */
const MAX_BODY_SIZE = '32kb';
const MESSAGE_RULE = `${MIN_MESSAGE_LENGTH} to ${MAX_MESSAGE_LENGTH} code points after trimming`;

const feedbackSchema = z.object({
  type: z.enum(FEEDBACK_TYPES),
  message: z
    .string()
    .refine((message) => getMessageError(message) === null, `Expected ${MESSAGE_RULE}`)
    .describe(MESSAGE_RULE),
  email: z.string().refine(isEmailValid, 'Expected one e-mail address or null').nullable().default(null),
});
const headersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('A repeat with the same key and body is stored once'),
});
const responseSchema = z.object({ status: z.literal('accepted') });

export const feedbackPaths: ZodOpenApiPathsObject = {
  '/feedback': {
    post: {
      operationId: 'postFeedback',
      summary: 'Stores an idea or a problem report, to be forwarded by mail',
      requestParams: { header: headersSchema },
      requestBody: { required: true, ...describeJson('The message', feedbackSchema) },
      responses: {
        200: describeJson('The message is stored', responseSchema),
        400: describeProblem('A field is missing or invalid'),
        413: describeProblem('The body exceeds 32 kB'),
        429: describeProblem('The client sent too many messages'),
      },
    },
  },
};

export function addFeedbackRoutes(
  app: IRouter,
  { config, clock }: ServerContext,
  repository: FeedbackRepository,
): void {
  app.post(
    '/feedback',
    limitRequestRate(config.CLIENT_FEEDBACK_PER_HOUR, HOUR_MS),
    json({ limit: MAX_BODY_SIZE }),
    async (request, response) => {
      const headers = parseInput(headersSchema, request.headers);
      const input = normalizeFeedback(parseInput(feedbackSchema, request.body));
      await repository.insertFeedback(input, headers['idempotency-key'], clock.getTime());
      response.json({ status: 'accepted' } satisfies z.output<typeof responseSchema>);
    },
  );
}
