import { getWordDetails, listWords } from '@/storage/wordQueries';

import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../server/startTestServer';
import { addTestProfile, addTestWord } from '../support/journal';
import { createHttpEndpoint } from './endpoints';
import { addRecording, inviteMember } from './family';
import { TestDevice, type DeviceOptions } from './TestDevice';

/** Starts the real server for one test file, and closes the devices after each test. */
export function setUpSyncTests(options?: TestServerOptions) {
  let server: TestServer;
  let clockOffsetMs = 0;
  const devices: TestDevice[] = [];
  beforeAll(async () => void (server = await startTestServer(options)));
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.sync.stop())));
  afterAll(() => server.stop());

  async function openDevice(deviceOptions?: DeviceOptions) {
    const clock = { getTime: () => Date.now() + clockOffsetMs };
    const device = await TestDevice.open(createHttpEndpoint(server.url), {
      clock,
      ...deviceOptions,
    });
    devices.push(device);
    return device;
  }

  /** A subscriber whose profile, with one recorded word, is on the server. */
  async function openOwner(deviceOptions?: DeviceOptions) {
    const owner = await openDevice(deviceOptions);
    const profileId = await addTestProfile(owner.journal);
    const audio = await addRecording(owner.journal);
    const wordId = await addTestWord(owner.journal, profileId, { audio });
    owner.verifySubscription('active');
    await owner.sync.syncNow();
    return {
      owner,
      profileId,
      wordId,
      recording: { mediaId: audio.mediaId, kind: 'audio' as const },
    };
  }

  return {
    getServer: () => server,
    openDevice,
    openOwner,
    /** The same, shared with a member who has no subscription. */
    async openFamily(memberOptions?: DeviceOptions) {
      const family = await openOwner();
      const member = await openDevice(memberOptions);
      await inviteMember(family.owner, member, family.profileId);
      return { ...family, member };
    },
    /** Moves the server's and the devices' clocks, and runs the server's purge. */
    async advanceClocks(durationMs: number) {
      clockOffsetMs += durationMs;
      await server.advanceClock(durationMs);
      await server.runPurge();
    },
  };
}

export async function listCorrectWords({ journal }: TestDevice, profileId: string) {
  const page = await listWords(journal, { profileId, sort: 'alphabetical', pageSize: 10_000 });
  return page.words.map(({ correctWord }) => correctWord);
}

export const readWord = ({ journal }: TestDevice, wordId: string) =>
  getWordDetails(journal, wordId);

export async function getSyncState(device: TestDevice, wordId: string) {
  return (await readWord(device, wordId))!.syncState;
}

export async function listChildForms(device: TestDevice, wordId: string) {
  return (await readWord(device, wordId))!.versions.map(({ childForm }) => childForm).sort();
}
