import { createStore } from 'zustand/vanilla';

import { DAY_MS } from '@/domain/calendarDate';
import type { Clock } from '@/services/clock/Clock';
import type { StorageServices, SyncServices } from '@/services/Services';
import type { Journal } from '@/storage/Journal';
import { createSyncEngine } from '@/sync/createSyncEngine';
import type { Subscription } from '@/sync/SyncContext';
import type { SyncEngine } from '@/sync/SyncEngine';
import type { ProfileSyncStatus, SyncStatus } from '@/sync/SyncStatus';

import { createTestAppLifecycle } from '../support/appLifecycle';
import { openTestJournal } from '../support/journal';
import {
  createTestNetworkServices,
  type ServerEndpoint,
  type TestNetwork,
} from '../support/networkServices';
import { createMemoryKeyValueStore, createTestStorageServices } from '../support/storageServices';

const SUBSCRIPTION_DURATION_MS = 365 * DAY_MS;

export type DeviceOptions = Partial<StorageServices & Pick<SyncServices, 'secureStore'>>;

/** The real journal and engine on one phone's stand-ins. The engine is not started. */
export class TestDevice {
  readonly subscriptions = createStore<Subscription>(() => ({
    subscriptionStatus: 'none',
    syncExpiresAt: null,
    unlimitedWords: true,
    lastVerifiedAt: null,
  }));
  readonly appLifecycle = createTestAppLifecycle();
  readonly services: SyncServices;
  readonly network: TestNetwork;
  journal!: Journal;
  sync!: SyncEngine;

  private constructor(server: ServerEndpoint, options: DeviceOptions) {
    const clock: Clock = { getTime: () => Date.now() };
    const storage = { ...createTestStorageServices(), clock, ...options };
    const networkServices = createTestNetworkServices(storage, server);
    this.network = networkServices.network;
    this.services = {
      secureStore: createMemoryKeyValueStore(),
      ...storage,
      ...networkServices,
      appLifecycle: this.appLifecycle,
      device: { getName: () => 'Test phone' },
    };
  }

  static async open(server: ServerEndpoint, options: DeviceOptions = {}): Promise<TestDevice> {
    const device = new TestDevice(server, options);
    await device.launch();
    return device;
  }

  private async launch(): Promise<void> {
    this.journal = await openTestJournal(this.services);
    this.sync = createSyncEngine(this.journal, this.services, this.subscriptions);
  }

  async close(): Promise<void> {
    await this.sync.stop();
    await this.journal.database.close();
  }

  async restart(): Promise<void> {
    await this.close();
    await this.launch();
  }

  get status(): SyncStatus {
    return this.sync.status.getState();
  }

  getProfileStatus(profileId: string): ProfileSyncStatus | undefined {
    return this.status.profiles.find((profile) => profile.profileId === profileId);
  }

  /** The store verifies a subscription that is active, or one that has just ended. */
  verifySubscription(subscriptionStatus: 'active' | 'ended', unlimitedWords = true): void {
    const previousTime = this.subscriptions.getState().lastVerifiedAt ?? 0;
    const lastVerifiedAt = Math.max(this.services.clock.getTime(), previousTime + 1);
    const remainingMs = subscriptionStatus === 'active' ? SUBSCRIPTION_DURATION_MS : 0;
    const syncExpiresAt = lastVerifiedAt + remainingMs;
    this.subscriptions.setState({
      subscriptionStatus,
      syncExpiresAt,
      unlimitedWords,
      lastVerifiedAt,
    });
  }

  /** Resolves once `condition` holds. It is checked after each write and status change. */
  waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
    return new Promise((resolve, reject) => {
      const checkCondition = (): void =>
        void Promise.resolve(condition()).then((isMet) => {
          if (!isMet) return;
          unsubscribers.forEach((unsubscribe) => unsubscribe());
          resolve();
        }, reject);
      const unsubscribers = [
        this.journal.database.subscribe(checkCondition),
        this.sync.status.subscribe(checkCondition),
      ];
      checkCondition();
    });
  }
}
