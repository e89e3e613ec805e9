import { MINUTE_MS } from '@copriti/core/time';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { parseConfig } from '../../src/config';
import { createLogger } from '../../src/createLogger';
import { buildGorushEntry } from '../../src/notifications/gorush/gorushEntry';
import { createGorushSender } from '../../src/notifications/gorush/gorushSender';
import type { PushMessage } from '../../src/notifications/pushSender';

const NOW = 1_800_000_000_000;

function createMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    id: 7,
    pushToken: 'token-1',
    platform: 'ios',
    title: 'Title',
    body: 'Body',
    data: { kind: 'rainSoon', placeId: '037006' },
    deduplicationKey: 'key',
    expiresAt: NOW + 20 * MINUTE_MS,
    isSilent: false,
    ...overrides,
  };
}

function buildEntry(overrides: Partial<PushMessage>) {
  return buildGorushEntry(createMessage(overrides), 'it.copriti.app', NOW);
}

async function startRelay(reply: object) {
  const requests: { platform: number }[][] = [];
  const logLines: string[] = [];
  const relay = await listenOnLoopback(
    express().post('/api/push', express.json(), (request, response) => {
      requests.push(request.body.notifications);
      response.json({ success: 'ok', counts: 1, logs: [], ...reply });
    }),
  );
  onTestFinished(relay.close);
  const sender = createGorushSender(relay.url, {
    config: parseConfig({ DATABASE_URL: 'mysql://127.0.0.1/unused' }),
    clock: { getTime: () => NOW },
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  return { sender, requests, logLines };
}

it('builds an iOS entry with an absolute expiry in seconds', () => {
  expect(buildEntry({ platform: 'ios' })).toMatchObject({
    notif_id: '7',
    platform: 1,
    topic: 'it.copriti.app',
    expiration: 1_800_001_200,
    collapse_id: expect.stringMatching(/^.{1,64}$/),
    data: { body: { kind: 'rainSoon', placeId: '037006' } },
    sound: 'default',
  });
});

it('builds an Android entry with a relative expiry and the channel of its kind', () => {
  expect(buildEntry({ platform: 'android' })).toMatchObject({
    platform: 2,
    data: { body: '{"kind":"rainSoon","placeId":"037006"}' },
    android: { ttl: '1200s', notification: { channel_id: 'rainSoon', sound: 'default' } },
  });
});

it('sets no topic for Android, where it would broadcast', () => {
  expect(buildEntry({ platform: 'android' })).not.toHaveProperty('topic');
});

it('omits the sound of a silent iOS push', () => {
  expect(buildEntry({ platform: 'ios', isSilent: true })).not.toHaveProperty('sound');
});

it('uses the silent channel for a silent Android push', () => {
  const entry = buildEntry({ platform: 'android', isSilent: true });
  expect(entry).toHaveProperty('android.notification.channel_id', 'silent');
});

it('sends one platform and at most 100 entries per request', async () => {
  const { sender, requests } = await startRelay({});
  await sender.sendMessages(
    Array.from({ length: 123 }, (_, id) => createMessage({ id, platform: id < 3 ? 'android' : 'ios' })),
  );
  expect(new Set(requests.map((entries) => entries.length))).toEqual(new Set([3, 100, 20]));
});

it.each([
  ['Unregistered', true],
  ['ExpiredToken', true],
  ['requested entity was not found.', true],
  ['The registration token is not a valid FCM registration token', true],
  ['BadDeviceToken', false],
  ['SenderId mismatch', false],
])('maps the error "%s" to isTokenInvalid %s', async (error, isTokenInvalid) => {
  const { sender } = await startRelay({ logs: [{ notif_id: '7', error }] });
  const failures = await sender.sendMessages([createMessage(), createMessage({ id: 8 })]);
  expect(failures).toEqual([{ messageId: 7, isTokenInvalid }]);
});

it('reports a failure when the relay has the platform disabled', async () => {
  const { sender } = await startRelay({ counts: 0 });
  expect(await sender.sendMessages([createMessage()])).toEqual([{ messageId: 7, isTokenInvalid: false }]);
});

it('logs a transport error without its token', async () => {
  const error = `Post "https://api.push.apple.com/3/device/${'ab'.repeat(32)}": EOF`;
  const { sender, logLines } = await startRelay({ logs: [{ notif_id: '7', error }] });
  await sender.sendMessages([createMessage()]);
  expect(logLines.join()).toContain('/3/device/[token]');
});
