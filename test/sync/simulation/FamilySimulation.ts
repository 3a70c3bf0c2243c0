import assert from 'node:assert/strict';

import { DAY_MS } from '@/domain/calendarDate';
import { JournalError } from '@/domain/JournalError';
import { listMediaReferences } from '@/domain/media';
import { purgeExpiredItems } from '@/storage/purge';

import { addTestProfile } from '../../support/journal';
import type { Interceptor, ServerEndpoint } from '../../support/networkServices';
import { connectOwnerPhone, hashFile, inviteMember, readContent, syncInOrder } from '../family';
import { dropRequest } from '../faults';
import { TestDevice } from '../TestDevice';
import { createCrashableDatabase, type CrashableDatabase } from './crashableDatabase';
import { TestOracle } from './TestOracle';
import { createRandom, type Random } from './random';
import { addWord, pickUserAction, type ActionContext } from './userActions';

interface Phone {
  name: string;
  device: TestDevice;
  database: CrashableDatabase;
  isOffline: boolean;
}

const INITIAL_WORD_COUNT = 3;
const MAX_CRASH_STATEMENT_COUNT = 60;

/** One family: two phones of the owner and one of a member, with clocks up to a day off. */
export class FamilySimulation {
  /** What happened, for the report of a failure. */
  readonly log: string[] = [];
  private readonly random: Random;
  private readonly oracle = new TestOracle();
  private readonly phones: Phone[] = [];
  private profileId = '';
  private suspendedPhone: Phone | undefined;
  private textCount = 0;

  constructor(
    readonly seed: number,
    private readonly server: ServerEndpoint,
    private readonly getServerTime: () => number,
  ) {
    this.random = createRandom(seed);
  }

  private async addPhone(name: string): Promise<Phone> {
    const clockErrorMs = (this.random.getInteger(3) - 1) * DAY_MS;
    const database = createCrashableDatabase();
    const device = await TestDevice.open(this.server, {
      openDatabase: database.open,
      cryptography: createRandom(`${this.seed}/${name}`).cryptography,
      clock: { getTime: () => this.getServerTime() + clockErrorMs },
    });
    const phone = { name, device, database, isOffline: false };
    this.phones.push(phone);
    this.log.push(`${name}: clock off by ${clockErrorMs / DAY_MS} days`);
    return phone;
  }

  private async createActionContext({ name, device }: Phone): Promise<ActionContext> {
    return {
      journal: device.journal,
      profileId: this.profileId,
      isOwner: name !== 'member',
      content: await readContent(device),
      random: this.random,
      oracle: this.oracle,
      createText: (prefix) => `${prefix}${++this.textCount}`,
    };
  }

  async setUp(): Promise<void> {
    const phone = await this.addPhone('owner');
    const owner = phone.device;
    this.profileId = await addTestProfile(owner.journal);
    for (let index = 0; index < INITIAL_WORD_COUNT; index += 1) {
      await addWord(await this.createActionContext(phone));
    }
    await this.runUserAction(phone);
    owner.verifySubscription('active');
    await owner.sync.syncNow();
    await connectOwnerPhone(owner, (await this.addPhone('second')).device);
    await inviteMember(owner, (await this.addPhone('member')).device, this.profileId);
    // Outside its own steps a phone reaches nothing, so that retry timers do not alter a seed.
    for (const { device } of this.phones) device.network.interceptor = dropRequest;
  }

  private async runUserAction(phone: Phone): Promise<void> {
    const action = pickUserAction(await this.createActionContext(phone));
    this.log.push(`${phone.name}: ${action.name}`);
    await action.run().catch((error: unknown) => {
      if (!(error instanceof JournalError && error.code === 'lastVersion')) throw error;
    });
  }

  /** During a request, the parent may edit, and another phone may edit and sync. */
  private async interleaveWork(phone: Phone): Promise<void> {
    const otherPhone = this.random.pickItem(this.phones.filter((item) => item !== phone)) as Phone;
    if (this.random.hasChance(60)) return this.runUserAction(phone);
    await this.runUserAction(otherPhone);
    await this.syncPhone(otherPhone, (request, forward) => forward(request));
  }

  private createFaultInjector(phone: Phone, canInterleave: boolean): Interceptor {
    const { random, log } = this;
    return async (request, forward) => {
      const url = new URL(request.url);
      const isRecordRequest = url.pathname.startsWith('/sync/');
      const fault = random.getInteger(100);
      log.push(`  ${phone.name} ${request.method} ${url.pathname} fault=${fault}`);
      if (fault < 5) return dropRequest(request, forward);
      // Small pages separate a word from its versions and tombstones.
      if (url.pathname === '/sync/pull' && random.hasChance(30)) {
        url.searchParams.set('limit', String(1 + random.getInteger(6)));
      }
      const sentRequest = request.method === 'GET' ? new Request(url, request) : request;
      if (fault < 12) await (await forward(sentRequest.clone())).arrayBuffer();
      const response = await forward(sentRequest);
      const body = await response.arrayBuffer();
      if (
        canInterleave &&
        isRecordRequest &&
        !url.searchParams.has('limit') &&
        random.hasChance(20)
      ) {
        canInterleave = false;
        await this.interleaveWork(phone);
      }
      if (fault >= 92) throw new TypeError('Response dropped');
      return new Response(body.byteLength > 0 ? body : null, response);
    };
  }

  private async syncPhone(phone: Phone, interceptor: Interceptor): Promise<void> {
    if (phone.isOffline || phone === this.suspendedPhone) return;
    const pendingRequests: Promise<unknown>[] = [];
    const { network, sync } = phone.device;
    this.log.push(`${phone.name}: sync`);
    network.interceptor = (request, forward) => {
      const response = interceptor(request, forward);
      pendingRequests.push(response);
      return response;
    };
    await sync.syncNow();
    network.interceptor = dropRequest;
    for (const result of await Promise.allSettled(pendingRequests)) {
      // The engine would take a failure of the interleaved work for a network failure.
      if (result.status === 'rejected' && !(result.reason instanceof TypeError))
        throw result.reason;
    }
  }

  private async crashDuringSync(phone: Phone): Promise<void> {
    phone.database.remainingStatementCount = this.random.getInteger(MAX_CRASH_STATEMENT_COUNT);
    this.log.push(
      `${phone.name}: crash after ${phone.database.remainingStatementCount} statements`,
    );
    await this.syncPhone(phone, this.createFaultInjector(phone, false));
    await phone.device.restart();
    await purgeExpiredItems(phone.device.journal);
  }

  async runSteps(stepCount: number): Promise<void> {
    for (let step = 0; step < stepCount; step += 1) {
      const phone = this.random.pickItem(this.phones) as Phone;
      const choice = this.random.getInteger(100);
      if (choice < 60) await this.runUserAction(phone);
      else if (choice < 85) await this.syncPhone(phone, this.createFaultInjector(phone, true));
      else if (choice < 93) await this.crashDuringSync(phone);
      else {
        phone.isOffline = !phone.isOffline;
        phone.device.network.setOnline(!phone.isOffline);
        this.log.push(`${phone.name}: ${phone.isOffline ? 'offline' : 'online'}`);
      }
    }
  }

  /** One phone stops syncing, though its parent keeps using it, or that phone returns. */
  setPhoneSuspended(isSuspended: boolean): void {
    this.suspendedPhone = isSuspended ? this.random.pickItem(this.phones) : undefined;
    this.log.push(`suspended:  ${this.suspendedPhone?.name ?? 'none'}`);
  }

  async purgeByDeviceClocks(): Promise<void> {
    for (const { device } of this.phones) await purgeExpiredItems(device.journal);
  }

  /** Ends every fault, syncs, and checks the outcome against a new phone and the oracle. */
  async verifyConvergence(): Promise<void> {
    const devices = this.phones.map(({ device }) => device);
    for (const { network } of devices) {
      network.interceptor = null;
      network.setOnline(true);
    }
    await syncInOrder(...devices, ...devices);
    const { device: newDevice } = await this.addPhone('new');
    await connectOwnerPhone(devices[0] as TestDevice, newDevice);
    const expectedContent = await readContent(newDevice);
    this.oracle.assertNoContentIsLost(expectedContent);
    this.oracle.assertNoDeletedWordIsLive(expectedContent);

    for (const { name, device } of this.phones) {
      const { phase, waitingCount } = device.status;
      assert.deepEqual({ name, phase, waitingCount }, { name, phase: 'upToDate', waitingCount: 0 });
      assert.deepEqual({ name, ...(await readContent(device)) }, { name, ...expectedContent });
      for (const reference of listMediaReferences(expectedContent)) {
        const hash = await hashFile(device.journal, reference);
        if (hash === null && this.oracle.purgedMediaIds.has(reference.mediaId)) continue;
        const expectedHash = this.oracle.hashByMediaId.get(reference.mediaId);
        assert.equal(hash, expectedHash, `File ${reference.mediaId} differs on ${name}`);
      }
    }
  }

  async close(): Promise<void> {
    for (const { device, database } of this.phones) {
      await device.close();
      database.dispose();
    }
  }
}
