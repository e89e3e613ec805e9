import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { parseConfig } from '../../src/config';
import { FEEDBACK, startFeedbackServer } from './feedbackServer';

/** A server whose first attempt to forward one message was refused. */
async function startWithRefusedMail() {
  const server = await startFeedbackServer();
  server.standIns.setFault('smtp', 'unavailable');
  await server.postFeedback().expect(200);
  await server.runJobs();
  return server;
}

it('mails FEEDBACK_RECIPIENT, with the email as Reply-To', async () => {
  const { postFeedback, runJobs, standIns } = await startFeedbackServer({
    FEEDBACK_SENDER: 'app@copriti.example',
  });
  await postFeedback({ type: 'problem' });
  await runJobs();
  expect(standIns.listMails()).toMatchObject([
    {
      recipients: ['nonna@copriti.example'],
      from: { address: 'app@copriti.example' },
      replyTo: [{ address: FEEDBACK.email }],
    },
  ]);
  expect(standIns.listMails()[0]?.subject).toMatch(/^Copriti feedback #\d+: problem$/);
});

it('keeps emoji, markup and line breaks as plain text', async () => {
  const { postFeedback, runJobs, standIns } = await startFeedbackServer();
  const message = `Bcc: luca@example.it\n\n<b>Perché</b> 👵🏻 & "l'ombrello"?\n.\nQUIT\n${'è'.repeat(1500)}`;
  await postFeedback({ message, email: null });
  await runJobs();
  const [mail] = standIns.listMails();
  expect(mail).toMatchObject({ recipients: ['nonna@copriti.example'], html: undefined, replyTo: undefined });
  expect(mail?.text?.replaceAll('\r\n', '\n').trimEnd()).toBe(message);
});

it('does not forward a message twice', async () => {
  const { postFeedback, runJobs, standIns, clock } = await startFeedbackServer();
  await postFeedback().set('Idempotency-Key', 'key');
  await runJobs();
  await postFeedback().set('Idempotency-Key', 'key');
  clock.advanceTime(HOUR_MS);
  await runJobs();
  expect(standIns.listMails()).toHaveLength(1);
});

it('forwards each message once with two replicas', async () => {
  const { postFeedback, runJobs, standIns, startReplica } = await startFeedbackServer();
  const replica = await startReplica();
  await Promise.all(Array.from({ length: 6 }, () => postFeedback()));
  await Promise.all([runJobs(), replica.runJobs()]);
  expect(standIns.listMails()).toHaveLength(6);
});

it('forwards a refused message after the outage and a restart', async () => {
  const { standIns, clock, startReplica } = await startWithRefusedMail();
  standIns.setFault('smtp', 'none');
  clock.advanceTime(5 * MINUTE_MS);
  await (await startReplica()).runJobs();
  expect(standIns.listMails()).toHaveLength(1);
});

it('doubles the retry delay after a second refusal', async () => {
  const { runJobs, clock, database } = await startWithRefusedMail();
  clock.advanceTime(5 * MINUTE_MS);
  await runJobs();
  expect(await database.selectFrom('feedback').select('nextAttemptAt').execute()).toEqual([
    { nextAttemptAt: new Date(clock.getTime() + 10 * MINUTE_MS) },
  ]);
});

it('logs a refusal without any address or message text', async () => {
  const log = (await startWithRefusedMail()).logLines.join();
  expect(log).toContain('responseCode 450');
  expect(log).not.toMatch(/nonna@|maria@|pollini/);
});

it('stores messages and warns once without SMTP_URL', async () => {
  const { postFeedback, runJobs, listRows, logLines } = await startFeedbackServer({ SMTP_URL: '' });
  await postFeedback().expect(200);
  await runJobs();
  expect(await listRows()).toHaveLength(1);
  expect(logLines.filter((line) => line.includes('forwarding is off'))).toHaveLength(1);
});

it('rejects SMTP_URL without FEEDBACK_RECIPIENT', () => {
  const environment = { DATABASE_URL: 'mysql://user@127.0.0.1/copriti', SMTP_URL: 'smtp://mail.example' };
  expect(() => parseConfig(environment)).toThrow('FEEDBACK_RECIPIENT');
});
