import type { Environment } from '../../src/config';
import { startTestServer } from '../support/testServer';

export const FEEDBACK = { type: 'idea', message: 'Vorrei vedere i pollini.', email: 'maria@example.it' };

export async function startFeedbackServer(environment: Environment = {}) {
  const server = await startTestServer({ environment });
  return {
    ...server,
    postFeedback: (overrides: object = {}) =>
      server.client.post('/feedback').send({ ...FEEDBACK, ...overrides }),
    listRows: () => server.database.selectFrom('feedback').select(['type', 'message', 'email']).execute(),
  };
}
