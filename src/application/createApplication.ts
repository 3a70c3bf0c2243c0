import type { Services } from '@/services/Services';
import { openJournal, type Journal } from '@/storage/Journal';

/** The app's long-lived objects, free of React. */
export interface Application {
  services: Services;
  journal: Journal;
  /** Starts background work. Call it after the first screen is shown. */
  start(): void;
  /** Stops background work and closes the database. */
  stop(): Promise<void>;
}

/** Waits only for local storage, never for the network or the store. */
export async function createApplication(services: Services): Promise<Application> {
  const journal = await openJournal(services, () => ({
    unlimitedWords: false,
    extraProfiles: false,
  }));
  return {
    services,
    journal,
    start() {},
    async stop() {
      await journal.database.close();
    },
  };
}
