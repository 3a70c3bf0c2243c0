import { randomBytes } from 'node:crypto';
import { io } from 'socket.io-client';
import request from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { computeSha256 } from '../src/access/secrets.js';
import { DAY_MS } from '../src/limits.js';
import { createProfile, createVersion, createWord, type TestChange } from './changes.js';
import { startTestInstance, type TestInstance, type TestInstanceOptions } from './testInstance.js';

type Method = 'get' | 'head' | 'post' | 'put' | 'delete';
type PulledRecord = { id: string; entity: string } & Record<string, unknown>;

/** Runs a server for the current test file. The returned object is filled before the first test. */
export function useTestInstance(options?: TestInstanceOptions) {
  const instance = {} as TestInstance;
  beforeAll(async () => void Object.assign(instance, await startTestInstance(options)));
  afterAll(() => instance.stop());
  return instance;
}

export const createRandomHex = () => randomBytes(16).toString('hex');

export function createJpeg(size = 64) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), randomBytes(size - 4)]);
}

/** Returns the status, followed by the error code if there is one. */
export function describeResponse({ status, body }: request.Response) {
  return [status, body?.error?.code].filter(Boolean).join(' ');
}

export function createReport(server: TestInstance, values: object = {}) {
  const verifiedAt = server.getTime();
  return { syncExpiresAt: verifiedAt + 365 * DAY_MS, unlimitedWords: true, verifiedAt, ...values };
}

/** One token's view of one profile. */
export class Device {
  constructor(
    readonly server: TestInstance,
    readonly token = '',
    readonly profileId = '',
    readonly authorId = '',
  ) {}

  sendRequest(method: Method, path: string, body?: object | string) {
    const pending = request(this.server.url)[method](path);
    return (this.token ? pending.auth(this.token, { type: 'bearer' }) : pending).send(body);
  }

  requestPush(changes: unknown[], options: object = {}) {
    return this.sendRequest('post', '/sync/push', {
      profileId: this.profileId,
      changes,
      ...options,
    });
  }

  async push(...changes: unknown[]) {
    return (await this.requestPush(changes).expect(200)).body.results;
  }

  requestPull(since = '', limit?: number) {
    return this.sendRequest('get', '/sync/pull').query({ profileId: this.profileId, since, limit });
  }

  async pull(
    since = '',
    limit?: number,
  ): Promise<{
    records: PulledRecord[];
    cursor: string;
    hasMore: boolean;
    remainingWordCount: number | null;
  }> {
    return (await this.requestPull(since, limit).expect(200)).body;
  }

  async findRecord(record: TestChange | string, since = '') {
    const id = typeof record === 'string' ? record : record.recordId;
    return (await this.pull(since)).records.find((pulled) => pulled.id === id);
  }

  /** Adds a word with one version. */
  async addWord(versionFields: object = {}) {
    const word = createWord();
    const version = createVersion(word, versionFields);
    await this.push(word, version);
    return { word, version };
  }

  /** Adds a profile to the account, and returns this token's view of it. */
  async addProfile(profile = createProfile()) {
    const device = new Device(this.server, this.token, profile.recordId, this.authorId);
    await device.push(profile);
    return device;
  }

  upload(id: string, content: Buffer = createJpeg(), sha256 = computeSha256(content)) {
    return this.sendRequest('put', `/media/${id}?profileId=${this.profileId}`, content).set(
      'x-content-sha256',
      sha256,
    );
  }

  download(id: string, method: Method = 'get') {
    return this.sendRequest(method, `/media/${id}?profileId=${this.profileId}`);
  }

  reportSubscription(values: object = {}) {
    return this.sendRequest('put', '/subscription', createReport(this.server, values));
  }

  requestInvite(code = createRandomHex()) {
    return this.sendRequest('post', '/invites', {
      profileId: this.profileId,
      code,
      ownerName: 'Ana',
    });
  }

  async createInvite() {
    const code = createRandomHex();
    const { body } = await this.requestInvite(code).expect(201);
    return { code, memberId: body.memberId as string };
  }

  async addEditor() {
    const { body } = await acceptInvite(this.server, (await this.createInvite()).code).expect(200);
    return new Device(this.server, body.token, body.profileId, body.memberId);
  }

  removeMember(id: string) {
    return this.sendRequest('delete', `/members/${id}`);
  }

  /** `outcome` is "connected" or the error code. The socket closes after the test. */
  async openSocket(url = this.server.url) {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token: this.token || undefined },
      forceNew: true,
      reconnectionDelay: 50,
    });
    onTestFinished(() => void socket.close());
    const profileIds: string[] = [];
    const disconnectReasons: string[] = [];
    socket.on('profile:changed', (id: string) => profileIds.push(id));
    socket.on('disconnect', (reason) => disconnectReasons.push(reason));
    const outcome = await new Promise<string | undefined>((resolve) => {
      socket.once('connect', () => resolve('connected'));
      socket.once('connect_error', (error: Error & { data?: { code: string } }) =>
        resolve(error.data?.code),
      );
    });
    return { socket, outcome, profileIds, disconnectReasons };
  }
}

export function acceptInvite(server: TestInstance, code: string, clientSecret = createRandomHex()) {
  return new Device(server).sendRequest('post', `/invites/${code}/accept`, {
    displayName: 'Grandma',
    clientSecret,
  });
}

export function recoverSession(server: TestInstance, recoveryCode: string) {
  return new Device(server).sendRequest('post', '/sessions/recover', {
    deviceName: 'Tablet',
    recoveryCode,
  });
}

/** Creates a subscribed account with one profile. */
export async function createOwner(server: TestInstance, subscription: object = {}) {
  const values = { deviceName: 'Pixel', subscription: createReport(server, subscription) };
  const { body } = await new Device(server).sendRequest('post', '/sessions', values).expect(201);
  const profile = createProfile();
  const device = await new Device(server, body.token, '', body.authorId).addProfile(profile);
  return Object.assign(device, {
    profile,
    recoveryCode: body.recoveryCode as string,
    sessionId: body.sessionId as string,
  });
}

export type Owner = Awaited<ReturnType<typeof createOwner>>;
