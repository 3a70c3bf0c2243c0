import { createPlaybackController, type PlaybackController } from '@/audio/playbackController';
import { recoverRecordings } from '@/audio/recoverRecordings';
import { loadEntitlementStore, type EntitlementStore } from '@/billing/entitlementStore';
import { deleteTemporaryFiles } from '@/import-export/temporaryFiles';
import { createReminderScheduler, type ReminderScheduler } from '@/reminders/reminderScheduler';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { Services } from '@/services/Services';
import { openJournal, type Journal } from '@/storage/Journal';
import { purgeExpiredItems } from '@/storage/purge';
import { createSyncEngine } from '@/sync/createSyncEngine';
import type { SyncEngine } from '@/sync/SyncEngine';

/** The app's long-lived objects, free of React. */
export interface Application {
  services: Services;
  journal: Journal;
  entitlements: EntitlementStore;
  reminders: ReminderScheduler;
  playback: PlaybackController;
  sync: SyncEngine;
  /** Starts background work. */
  start(): void;
  /** Visits every media file, so call it after the first screen is shown. It runs only once. */
  recoverFiles(): Promise<void>;
  /** Stops background work and closes the database. */
  stop(): Promise<void>;
}

function startPurging(services: Services, journal: Journal): () => void {
  // A failed purge deletes nothing, and the next foreground repeats it.
  const purgeItems = (): void => void purgeExpiredItems(journal).catch(() => undefined);
  purgeItems();
  return subscribeToForeground(services.appLifecycle, purgeItems);
}

/** Waits only for local storage, never for the network or the store. */
export async function createApplication(services: Services): Promise<Application> {
  const launchedAt = services.clock.getTime();
  const entitlements = await loadEntitlementStore(services);
  const journal = await openJournal(services, entitlements.getState);
  const playback = createPlaybackController(journal, services);
  const reminders = createReminderScheduler(services, journal);
  const sync = createSyncEngine(journal, services, entitlements);
  const stopFunctions: (() => void)[] = [];
  let recovery: Promise<void> | undefined;
  return {
    services,
    journal,
    entitlements,
    reminders,
    playback,
    sync,
    start() {
      // The next launch repeats a failed deletion.
      deleteTemporaryFiles(journal).catch(() => undefined);
      stopFunctions.push(entitlements.start());
      stopFunctions.push(reminders.start());
      stopFunctions.push(playback.start());
      stopFunctions.push(startPurging(services, journal));
      sync.start();
    },
    recoverFiles: () => (recovery ??= recoverRecordings(journal, services.recorder, launchedAt)),
    async stop() {
      stopFunctions.forEach((stopWork) => stopWork());
      await sync.stop();
      await journal.database.close();
    },
  };
}
