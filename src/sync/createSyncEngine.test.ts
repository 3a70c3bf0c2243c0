import { createMemoryServer } from '../../dev/server/createMemoryServer';
import { addTestProfile, addTestWord } from '../../test/support/journal';
import { createMemoryDatabase } from '../../test/support/sqlJsConnection';
import { nodeCryptography } from '../../test/support/storageServices';
import { createMemoryEndpoint } from '../../test/sync/endpoints';
import { inviteMember } from '../../test/sync/family';
import { dropRequest, interceptNext } from '../../test/sync/faults';
import { getSyncState, listCorrectWords } from '../../test/sync/setUpSyncTests';
import { TestDevice } from '../../test/sync/TestDevice';
import { REQUEST_TIMEOUT_MS } from './api';

let endpoint;
let devices;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  endpoint = createMemoryEndpoint(createMemoryServer({ cryptography: nodeCryptography }));
  devices = [];
});

afterEach(async () => {
  await Promise.all(devices.map((device) => device.close()));
  jest.useRealTimers();
});

async function startDevice(options?) {
  const device = await TestDevice.open(endpoint, options);
  devices.push(device);
  device.sync.start();
  return device;
}

async function startOwner() {
  const owner = await startDevice();
  const profileId = await addTestProfile(owner.journal);
  owner.verifySubscription('active');
  await owner.sync.syncNow();
  owner.network.requests.length = 0;
  return { owner, profileId };
}

const waitForPhase = (device, phase) => device.waitUntil(() => device.status.phase === phase);

const waitUntilSynced = (device, wordId) =>
  device.waitUntil(async () => (await getSyncState(device, wordId)) === 'synced');

/** The push never answers and ignores its abort, like a response body that never completes. */
async function stallNextPush(owner, profileId) {
  const stalled = new Promise((resolve) =>
    interceptNext(owner, 'POST /sync/push', () => new Promise(() => resolve())),
  );
  const wordId = await addTestWord(owner.journal, profileId);
  await stalled;
  return wordId;
}

test('without a subscription nothing touches the network', async () => {
  const device = await startDevice();
  const wordId = await addTestWord(device.journal, await addTestProfile(device.journal));
  device.appLifecycle.setState('background');
  device.appLifecycle.setState('active');
  device.network.setOnline(true);
  await device.sync.syncNow();

  expect(device.network).toMatchObject({ requests: [], openSocketCount: 0 });
  expect(device.status.phase).toBe('notSubscribed');
  expect(await getSyncState(device, wordId)).toBe('local');
});

test('a build without a server says so and leaves words local', async () => {
  endpoint = undefined;
  const device = await startDevice();
  const wordId = await addTestWord(device.journal, await addTestProfile(device.journal));
  device.verifySubscription('active');
  await device.sync.syncNow();

  expect(device.status.phase).toBe('noServer');
  expect(await getSyncState(device, wordId)).toBe('local');
  await expect(device.sync.recover('code')).rejects.toMatchObject({ code: 'no_server' });
});

test('a write is sent without being asked for', async () => {
  const { owner, profileId } = await startOwner();
  await waitUntilSynced(owner, await addTestWord(owner.journal, profileId));

  expect(owner.network.requests).toContain('POST /sync/push');
});

test('a journal begun offline is pending, and syncs on reconnect', async () => {
  const owner = await startDevice();
  owner.network.setOnline(false);
  owner.verifySubscription('active');
  const wordId = await addTestWord(owner.journal, await addTestProfile(owner.journal));
  await owner.waitUntil(() => owner.status.waitingCount === 1);
  expect(owner.status.phase).toBe('offline');
  expect(await getSyncState(owner, wordId)).toBe('pending');

  owner.network.setOnline(true);

  await waitUntilSynced(owner, wordId);
});

test('the socket closes in the background, and the foreground fetches what was missed', async () => {
  const { owner, profileId } = await startOwner();
  const member = await startDevice();
  await inviteMember(owner, member, profileId);
  member.appLifecycle.setState('background');
  expect(member.network.openSocketCount).toBe(0);
  await waitUntilSynced(owner, await addTestWord(owner.journal, profileId));
  expect(await listCorrectWords(member, profileId)).toEqual([]);

  member.appLifecycle.setState('active');

  await member.waitUntil(async () => (await listCorrectWords(member, profileId)).length === 1);
  expect(member.network.openSocketCount).toBe(1);
});

test('a failed push is retried after a delay, and later writes wait for it', async () => {
  const { owner, profileId } = await startOwner();
  interceptNext(owner, 'POST /sync/push', dropRequest);
  await addTestWord(owner.journal, profileId);
  await waitForPhase(owner, 'unreachable');
  const wordId = await addTestWord(owner.journal, profileId);
  await owner.waitUntil(() => owner.status.waitingCount === 2);
  expect(owner.network.requests).toEqual(['POST /sync/push']);

  jest.runOnlyPendingTimers();

  await waitUntilSynced(owner, wordId);
});

test('a request without an answer times out', async () => {
  const { owner, profileId } = await startOwner();
  await stallNextPush(owner, profileId);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS * 2);
  await waitForPhase(owner, 'unreachable');

  expect(owner.status.waitingCount).toBe(1);
});

test('a reconnect replaces a stalled request at once', async () => {
  const { owner, profileId } = await startOwner();
  const wordId = await stallNextPush(owner, profileId);
  owner.network.setOnline(false);
  owner.network.setOnline(true);
  await waitUntilSynced(owner, wordId);

  expect(owner.network.requests.filter((request) => request === 'POST /sync/push')).toHaveLength(2);
});

test.each([200, 401, 403, 410, 502])(
  "a proxy's page with status %i changes nothing",
  async (status) => {
    const { owner, profileId } = await startOwner();
    owner.network.interceptor = async () =>
      new Response('<h1>Sign in to the Wi-Fi</h1>', { status });
    await addTestWord(owner.journal, profileId);
    await waitForPhase(owner, 'unreachable');

    expect(owner.getProfileStatus(profileId)).toMatchObject({ state: 'active', waitingCount: 1 });
  },
);

test('a profile that keeps failing does not delay another', async () => {
  const { owner, profileId } = await startOwner();
  owner.network.interceptor = async (request, forward) =>
    (await request.clone().text()).includes(profileId)
      ? dropRequest(request, forward)
      : forward(request);
  await addTestWord(owner.journal, profileId);
  await waitForPhase(owner, 'unreachable');

  await waitUntilSynced(
    owner,
    await addTestWord(owner.journal, await addTestProfile(owner.journal)),
  );

  expect(owner.getProfileStatus(profileId).waitingCount).toBe(1);
});

test('a locked keychain is an error to retry, not a lost token', async () => {
  const { owner } = await startOwner();
  await owner.restart();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(owner.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await owner.sync.syncNow();
  expect(owner.status.phase).toBe('deviceError');

  jest.runOnlyPendingTimers();

  await waitForPhase(owner, 'upToDate');
});

test('secrets are kept in secure storage only', async () => {
  const database = createMemoryDatabase();
  const owner = await startDevice({ openDatabase: database.open });
  const setItem = jest.spyOn(owner.services.keyValueStore, 'setItem');
  const profileId = await addTestProfile(owner.journal);
  await owner.journal.preferences.update({ authorName: 'Ana' });
  owner.verifySubscription('active');
  const { code } = await owner.sync.createInvite(profileId);
  await owner.sync.syncNow();

  const { token, recoveryCode } = JSON.parse(
    await owner.services.secureStore.getItem('sync.owner'),
  );
  const plainStorage =
    Buffer.from(database.exportBytes()).toString('latin1') + JSON.stringify(setItem.mock.calls);
  expect(plainStorage).toContain(profileId);
  expect([token, recoveryCode, code].filter((secret) => plainStorage.includes(secret))).toEqual([]);
});
