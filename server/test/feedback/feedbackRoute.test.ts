import { expect, it } from 'vitest';
import { FEEDBACK, startFeedbackServer } from './feedbackServer';

it('answers 200 once the message is stored', async () => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await postFeedback().expect(200);
  expect(await listRows()).toEqual([FEEDBACK]);
});

it.each([null, undefined, ' '])('stores the email %j as null', async (email) => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await postFeedback({ email }).expect(200);
  expect(await listRows()).toMatchObject([{ email: null }]);
});

it('stores 2,000 emoji that the client escaped as surrogate pairs', async () => {
  const { client, listRows } = await startFeedbackServer();
  const body = `{"type":"idea","message":"${'\\ud83c\\udf27'.repeat(2000)}"}`;
  await client.post('/feedback').type('json').send(body).expect(200);
  expect(await listRows()).toMatchObject([{ message: '🌧'.repeat(2000) }]);
});

it.each([
  ['type', 'idea\r\n<b>🌧</b>'],
  ['message', '   too short   '],
  ['message', 'a'.repeat(2001)],
  ['message', undefined],
  ['email', 'maria@example.it\r\nBcc: luca@example.it'],
  ['email', '<b>maria</b>@example.it'],
  ['email', '🌧@example.it'],
])('answers 400 and names an invalid %s (case %#)', async (field, value) => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await postFeedback({ [field]: value }).expect(400, new RegExp(`"detail":"${field}: `));
  expect(await listRows()).toEqual([]);
});

it('answers 413 to a body over 32 kB', async () => {
  const { postFeedback } = await startFeedbackServer();
  expect((await postFeedback({ message: 'a'.repeat(40_000) })).status).toBe(413);
});

it('answers 429 after CLIENT_FEEDBACK_PER_HOUR requests', async () => {
  const { postFeedback } = await startFeedbackServer({ CLIENT_FEEDBACK_PER_HOUR: '1' });
  await postFeedback().expect(200);
  expect((await postFeedback()).status).toBe(429);
});

it('stores concurrent requests with one Idempotency-Key once', async () => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await Promise.all(
    Array.from({ length: 5 }, () => postFeedback().set('Idempotency-Key', 'key').expect(200)),
  );
  expect(await listRows()).toHaveLength(1);
});

it('stores a different message that reuses an Idempotency-Key', async () => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await postFeedback().set('Idempotency-Key', 'key');
  await postFeedback({ message: 'Il radar non si apre.' }).set('Idempotency-Key', 'key');
  expect(await listRows()).toHaveLength(2);
});

it('stores each request without an Idempotency-Key', async () => {
  const { postFeedback, listRows } = await startFeedbackServer();
  await postFeedback();
  await postFeedback();
  expect(await listRows()).toHaveLength(2);
});
