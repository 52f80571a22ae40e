import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startLoopbackPushService } from '../../../dev/server/loopback-push-service';
import { buildPerformance } from '../../../test/factories/competitions';
import { buildResultPushText } from '../features/competitions/result-push-text';
import { createApnsGateway } from './apns-gateway';
import { createFcmGateway } from './fcm-gateway';
import { createPlatformPushSender } from './platform-push-sender';

const KEY_PAIR = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const PUSH_DATA = { type: 'result', targetId: randomUUID(), revision: 3 };
const PUSH_TEXT = { title: '府大会', body: '青葉高校：金賞' };

const getReply = jest.fn();
let service;

beforeEach(async () => {
  getReply.mockReset().mockReturnValue({ status: 200 });
  service = await startLoopbackPushService(getReply);
});
afterEach(() => service.stop());

function createSender(timeoutMs) {
  const options = { origin: service.origin, timeoutMs };
  const privateKey = KEY_PAIR.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return createPlatformPushSender({
    ios: createApnsGateway({ ...options, privateKey, teamId: 'TEAM', keyId: 'KEY', bundleId: 'jp.example' }),
    android: createFcmGateway({ ...options, projectId: 'project', getAccessToken: async () => 'access-token' }),
  });
}

function buildMessage(platform, text = PUSH_TEXT) {
  return { ...PUSH_DATA, ...text, collapseId: 'collapse-id', devices: [{ id: 'id', platform, token: 'device-token' }] };
}

function buildFcmError(status, errorCode) {
  return { status, body: { error: { code: status, details: [{ errorCode }] } } };
}

test('sends APNs an alert with its collapse id and its data in the top-level body', async () => {
  await createSender().send(buildMessage('ios'));

  const [{ headers, body }] = getReply.mock.lastCall;
  expect(headers).toMatchObject({
    ':path': '/3/device/device-token',
    'apns-topic': 'jp.example',
    'apns-collapse-id': 'collapse-id',
  });
  expect(JSON.parse(body)).toMatchObject({ aps: { alert: PUSH_TEXT }, body: PUSH_DATA });
});

test('signs the APNs provider token with the team key', async () => {
  await createSender().send(buildMessage('ios'));

  const providerToken = getReply.mock.lastCall[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(providerToken, KEY_PAIR.publicKey)).toMatchObject({
    payload: { iss: 'TEAM' },
    protectedHeader: { kid: 'KEY' },
  });
});

test('sends FCM a notification with its channel, its tag and its data as a JSON string', async () => {
  await createSender().send(buildMessage('android'));

  const [{ headers, body }] = getReply.mock.lastCall;
  expect(headers).toMatchObject({
    ':path': '/v1/projects/project/messages:send',
    authorization: 'Bearer access-token',
  });
  expect(JSON.parse(body).message).toMatchObject({
    token: 'device-token',
    notification: PUSH_TEXT,
    data: { body: JSON.stringify(PUSH_DATA) },
    android: { notification: { channel_id: 'groups', tag: 'collapse-id' } },
  });
});

test.each([
  ['ios', { status: 410, body: { reason: 'Unregistered' } }, 'invalid_token'],
  ['ios', { status: 410, body: { reason: 'ExpiredToken' } }, 'invalid_token'],
  ['ios', { status: 400, body: { reason: 'BadDeviceToken' } }, 'permanent'],
  ['ios', { status: 429, body: { reason: 'TooManyRequests' } }, 'transient'],
  ['ios', { status: 503, body: { reason: 'ServiceUnavailable' } }, 'transient'],
  ['android', buildFcmError(404, 'UNREGISTERED'), 'invalid_token'],
  ['android', buildFcmError(400, 'INVALID_ARGUMENT'), 'permanent'],
  ['android', { status: 404 }, 'permanent'],
  ['android', buildFcmError(429, 'QUOTA_EXCEEDED'), 'transient'],
  ['android', buildFcmError(500, 'INTERNAL'), 'transient'],
])('on %s, the reply %j is a failure of kind %s', async (platform, reply, kind) => {
  getReply.mockReturnValue(reply);

  expect(await createSender().send(buildMessage(platform))).toMatchObject([{ kind }]);
});

test('reports Retry-After', async () => {
  getReply.mockReturnValue({ status: 429, headers: { 'retry-after': '90' } });

  expect(await createSender().send(buildMessage('android'))).toMatchObject([{ retryAfterMs: 90_000 }]);
});

test('a service that never answers is a transient failure', async () => {
  getReply.mockReturnValue(null);

  expect(await createSender(50).send(buildMessage('ios'))).toMatchObject([{ kind: 'transient' }]);
});

test('reconnects after the service drops the connection', async () => {
  const sender = createSender();
  getReply.mockImplementationOnce(() => {
    service.dropConnections();
    return null;
  });
  await sender.send(buildMessage('ios'));

  expect(await sender.send(buildMessage('ios'))).toEqual([]);
});

test('reports a platform that is not configured instead of pretending to send', async () => {
  const sender = createPlatformPushSender({ ios: null, android: null });

  expect(await sender.send(buildMessage('ios'))).toMatchObject([
    { kind: 'permanent', reason: 'push for ios is not configured' },
  ]);
});

test.each(['ios', 'android'])('the longest result text fits the 4,096-byte payload on %s', async (platform) => {
  const longText = '𠮷'.repeat(200);
  const retractedPerformances = Array(50).fill(buildPerformance({ name: longText }, { awardLabel: longText }));
  const text = buildResultPushText({
    locale: 'ja',
    competition: { name: longText, division: longText },
    performances: [],
    retractedPerformances,
    isCorrection: true,
  });

  await createSender().send(buildMessage(platform, text));

  expect(Buffer.byteLength(getReply.mock.lastCall[0].body)).toBeLessThan(4096);
});
