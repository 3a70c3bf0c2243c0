import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncServices } from '@/services/Services';
import type { Journal } from '@/storage/Journal';
import { requeueRejections } from '@/storage/sync/conflicts';

import { createAccountActions } from './accountActions';
import { markProfilesStale } from './accountTasks';
import { createBackoff } from './backoff';
import { createCredentials } from './credentials';
import { deriveStatus, INITIAL_STATUS } from './deriveStatus';
import { createLiveUpdates } from './liveUpdates';
import { planTasks, type SyncTask } from './planTasks';
import { createRunLoop } from './runLoop';
import { createSharingActions } from './sharingActions';
import type { Freshness, RunAction, Subscription, SyncContext } from './SyncContext';
import type { SyncEngine } from './SyncEngine';
import { readSyncState, type SyncState } from './syncState';

const STATE_READ_KEY = 'state';

export function createSyncEngine(
  journal: Journal,
  services: SyncServices,
  subscriptions: Pick<StoreApi<Subscription>, 'getState' | 'subscribe'>,
): SyncEngine {
  const { appLifecycle, network } = services;
  const hasServer = services.serverUrl !== null;
  const { setState: setStatus, ...status } = createStore(() =>
    hasServer ? INITIAL_STATUS : { ...INITIAL_STATUS, phase: 'noServer' as const },
  );
  const credentials = createCredentials(services.secureStore, services.cryptography);
  const freshness: Freshness = {
    pulledProfileIds: new Set(),
    isProfileListCurrent: false,
    isQuotaChecked: false,
    sentReport: null,
  };
  const loop = createRunLoop(runStep);
  const requestRun = (): void => void loop.requestRun();
  const backoff = createBackoff(requestRun);
  const liveUpdates = createLiveUpdates(services, freshness, {
    onStale: requestRun,
    onConnect() {
      backoff.reset();
      requestRun();
    },
  });
  let unsubscribers: (() => void)[] = [];
  /** Null makes the next step ask the system. */
  let isOnline: boolean | null = null;
  let isInBackground = false;
  let transferredFileCount = 0;

  const createContext = (signal: AbortSignal): SyncContext => ({
    journal,
    services,
    credentials,
    freshness,
    signal,
    subscription: subscriptions.getState(),
    reportProgress: (progress) => setStatus({ progress }),
  });

  function publishStatus(state: SyncState, tasks: SyncTask[], task: SyncTask | undefined): void {
    const fileCount = state.sessions.reduce((sum, { profile }) => sum + profile.transferCount, 0);
    if (!task) transferredFileCount = 0;
    const isTransferring = task?.kind === 'media' || transferredFileCount > 0;
    const totalCount = transferredFileCount + fileCount;
    const isCurrent = tasks.length === 0 && state.sessions.length > 0 && isOnline;
    setStatus(({ phase, lastSyncedAt }) => ({
      ...deriveStatus(state, {
        isSubscribed: subscriptions.getState().subscriptionStatus === 'active',
        isOnline: isOnline !== false,
        isSyncing: task !== undefined,
        errors: tasks
          .flatMap(({ key }) => backoff.getBlockingFailure(key) ?? [])
          .map(({ error }) => error),
      }),
      progress: isTransferring
        ? { step: 'media', completedCount: transferredFileCount, totalCount }
        : null,
      lastSyncedAt: isCurrent && phase === 'syncing' ? services.clock.getTime() : lastSyncedAt,
    }));
  }

  async function runTask(task: SyncTask, signal: AbortSignal): Promise<void> {
    try {
      const result = await task.run();
      backoff.reset(task.key);
      if (result?.unblockedKey) backoff.reset(result.unblockedKey);
      transferredFileCount += result?.transferredFileCount ?? 0;
    } catch (error) {
      if (!signal.aborted) backoff.addFailure(task.key, error);
    }
  }

  /** Runs the local tasks, publishes the resulting status and returns the next network task. */
  async function prepareTask(signal: AbortSignal): Promise<SyncTask | undefined> {
    if (!hasServer) return undefined;
    const state = await readSyncState(journal, credentials);
    const wasOnline = isOnline ?? (await network.isOnline());
    // An event during that call is newer than its answer.
    isOnline ??= wasOnline;
    const tasks = planTasks(createContext(signal), state);
    const task = tasks.find(
      ({ key, kind }) => !backoff.getBlockingFailure(key) && (isOnline || kind === 'local'),
    );
    if (task?.kind === 'local') {
      await runTask(task, signal);
      return signal.aborted ? undefined : prepareTask(signal);
    }
    publishStatus(state, tasks, task);
    const isListening = unsubscribers.length > 0 && isOnline && !isInBackground;
    liveUpdates.update(isListening ? state : null);
    return task;
  }

  async function runStep(signal: AbortSignal): Promise<boolean> {
    try {
      const task = await prepareTask(signal);
      backoff.reset(STATE_READ_KEY);
      if (task) await runTask(task, signal);
      return task !== undefined;
    } catch (error) {
      if (!backoff.getBlockingFailure(STATE_READ_KEY)) backoff.addFailure(STATE_READ_KEY, error);
      setStatus({ phase: 'deviceError', progress: null });
      return false;
    }
  }

  function syncNow(): Promise<void> {
    isOnline = null;
    freshness.isQuotaChecked = false;
    markProfilesStale({ freshness });
    backoff.reset();
    return loop.requestRun();
  }

  const runQuery: RunAction = async (action) => {
    const context = createContext(new AbortController().signal);
    return action(context, await readSyncState(journal, credentials));
  };

  const runAction: RunAction = (action) =>
    loop.runExclusive(async (signal) => {
      try {
        return await action(createContext(signal), await readSyncState(journal, credentials));
      } finally {
        // The run that follows also finds out what a refusal of the action means.
        void syncNow();
        // The caller sees the action's effect in `status` as soon as it resolves.
        await prepareTask(signal).catch(() => undefined);
      }
    });

  /** A request from before the change would only wait for its timeout. */
  function restartRun(): void {
    loop.abortStep();
    void syncNow();
  }

  return {
    ...createAccountActions(runAction, runQuery),
    ...createSharingActions(runAction),
    status,
    syncNow,
    async retryRejectedChanges(wordId) {
      await journal.database.write((session) => requeueRejections(session, { wordId }));
      void syncNow();
    },
    start() {
      isInBackground = appLifecycle.getState() === 'background';
      unsubscribers = [
        journal.database.subscribe(requestRun),
        subscriptions.subscribe(requestRun),
        network.subscribe((isNowOnline) => {
          if (isNowOnline === isOnline) return;
          restartRun();
          isOnline = isNowOnline;
        }),
        appLifecycle.subscribe((lifecycleState) => {
          if (lifecycleState === 'inactive' || isInBackground === (lifecycleState === 'background'))
            return;
          isInBackground = !isInBackground;
          // A socket goes stale in the background. A run in progress may still finish.
          if (isInBackground) liveUpdates.update(null);
          else restartRun();
        }),
      ];
      requestRun();
    },
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      liveUpdates.update(null);
      await loop.stop();
      backoff.reset();
    },
  };
}
