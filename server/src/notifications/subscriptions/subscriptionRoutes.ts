import { HOUR_MS } from '@copriti/core/time';
import { json, type IRouter } from 'express';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { ServerContext } from '../../feature';
import { parseInput } from '../../http/parseInput';
import { createClientAllowance, getClientKey } from '../../http/rateLimit';
import { describeJson, describeProblem } from '../../http/schemas';
import type { SubscriptionRepository } from './subscriptionRepository';
import { subscriptionKeySchema, subscriptionSchema } from './subscriptionSchema';

const MAX_BODY_SIZE = '16kb';

export const subscriptionPaths: ZodOpenApiPathsObject = {
  '/subscription': {
    put: {
      operationId: 'putSubscription',
      summary: 'Replaces everything that is stored for a push token',
      requestBody: { required: true, ...describeJson('The token and its preferences', subscriptionSchema) },
      responses: {
        204: { description: 'The subscription is stored' },
        400: describeProblem('A field is missing or invalid'),
        429: describeProblem('The client created too many subscriptions'),
      },
    },
    delete: {
      operationId: 'deleteSubscription',
      summary: 'Erases everything that is stored for a push token',
      requestBody: { required: true, ...describeJson('The token', subscriptionKeySchema) },
      responses: {
        204: { description: 'Nothing is stored for the token' },
        400: describeProblem('pushToken is missing or invalid'),
      },
    },
  },
};

export function addSubscriptionRoutes(
  app: IRouter,
  { config, clock }: ServerContext,
  repository: SubscriptionRepository,
): void {
  const parseJson = json({ limit: MAX_BODY_SIZE });
  const { chargeClient } = createClientAllowance(
    config.CLIENT_SUBSCRIPTIONS_PER_HOUR,
    HOUR_MS,
    'Hourly limit of new subscriptions exceeded',
  );

  app
    .put('/subscription', parseJson, async (request, response) => {
      const subscription = parseInput(subscriptionSchema, request.body);
      if (!(await repository.hasSubscription(subscription.pushToken)))
        await chargeClient(getClientKey(request), 1);
      await repository.replaceSubscription(subscription, clock.getTime());
      response.sendStatus(204);
    })
    .delete('/subscription', parseJson, async (request, response) => {
      await repository.deleteSubscriptions([parseInput(subscriptionKeySchema, request.body).pushToken]);
      response.sendStatus(204);
    });
}
