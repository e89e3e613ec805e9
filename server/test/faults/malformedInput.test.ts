import fc from 'fast-check';
import type { Response } from 'supertest';
import { expect, it } from 'vitest';
import { BOLOGNA, createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

fc.configureGlobal({ seed: 20270415, numRuns: 100 });

const POINT = { lat: BOLOGNA.lat, lon: BOLOGNA.lon, elevationM: BOLOGNA.elevationM };
const BODY_ROUTES = [
  { method: 'post', path: '/forecast/summaries', body: { points: [POINT] } },
  { method: 'put', path: '/subscription', body: createSubscription({ previousPushToken: 'token-0' }) },
  { method: 'delete', path: '/subscription', body: { pushToken: 'token-1' } },
  { method: 'post', path: '/feedback', body: { type: 'idea', message: 'Vorrei i pollini.', email: null } },
] as const;
const QUERY_PATHS = ['/forecast', '/nowcast', '/alerts', '/accuracy'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', ' ', '\0', "'; --", '%', '../', 'NaN', '1e999', '__proto__'),
  fc.integer({ min: 1, max: 1200 }).map((length) => '🌧'.repeat(length)),
  fc.integer({ min: 1, max: 5000 }).map((length) => 'x'.repeat(length)),
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue(),
  fc.constantFrom(undefined, 'lone surrogate \ud800'),
);

/** Copies of `value` in which one node, at any depth, is replaced. */
function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return valueArbitrary;
  const mutations = Object.entries(value).map(([key, child]) =>
    createMutationArbitrary(child).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return fc.oneof(valueArbitrary, ...mutations);
}

async function startClient() {
  const environment = { CLIENT_SUBSCRIPTIONS_PER_HOUR: '1000', CLIENT_FEEDBACK_PER_HOUR: '1000' };
  return (await startTestServer({ environment })).client;
}

/** A generated input can be valid, so success is allowed too. */
function assertNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  sendInput: (input: Input) => Promise<Response>,
) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      const { status, body } = await sendInput(input);
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(body).toMatchObject({ status, detail: expect.stringMatching(/\w/) });
    }),
  );
}

it.each(QUERY_PATHS)('handles any query parameter of GET %s', async (path) => {
  const client = await startClient();
  const nameArbitrary = fc.constantFrom('lat', 'lon', 'elevationM', 'municipality', 'lang');
  const shortTextArbitrary = textArbitrary.map((text) => text.slice(0, 1000));
  await assertNoServerError(
    fc.tuple(nameArbitrary, fc.array(shortTextArbitrary, { maxLength: 2 })),
    ([name, values]) => client.get(path).query({ ...POINT, [name]: values }),
  );
});

it.each(['/radar/frames', '/accuracy/static'])('handles any file name under %s', async (path) => {
  const client = await startClient();
  const nameArbitrary = fc.oneof(textArbitrary.map(encodeURIComponent), fc.constantFrom('%', '%ff', '%00'));
  await assertNoServerError(nameArbitrary, (name) => client.get(`${path}/${name}.png`));
});

it.each(BODY_ROUTES)('handles any field value of $method $path', async ({ method, path, body }) => {
  const client = await startClient();
  await assertNoServerError(createMutationArbitrary(body), (mutation) =>
    client[method](path).type('json').send(JSON.stringify(mutation)),
  );
});

it.each(BODY_ROUTES)('handles any text, type and encoding of $method $path', async ({ method, path }) => {
  const client = await startClient();
  const headersArbitrary = fc.record({
    'Content-Type': fc.constantFrom('application/json', 'application/json; charset=x', 'text/plain', ';'),
    'Content-Encoding': fc.constantFrom('identity', 'gzip', 'br', 'x'),
  });
  await assertNoServerError(fc.tuple(headersArbitrary, textArbitrary), ([headers, text]) =>
    client[method](path).set(headers).send(text),
  );
});

it.each(BODY_ROUTES)('answers 413 to an oversized $method $path', async ({ method, path, body }) => {
  const client = await startClient();
  expect((await client[method](path).send({ ...body, padding: 'x'.repeat(40_000) })).status).toBe(413);
});

it('answers 431 to an oversized URL', async () => {
  const client = await startClient();
  expect((await client.get('/alerts').query({ municipality: 'x'.repeat(20_000) })).status).toBe(431);
});
