import { toCalendarDate } from '@/domain/calendarDate';
import type { Authored, CalendarDate, Entitlements, Timestamp } from '@/domain/types';
import type { StorageServices } from '@/services/Services';

import { openDatabase, type Database } from './database/Database';
import { loadPreferences, type PreferenceStore } from './preferences';

export type LimitEntitlements = Pick<Entitlements, 'unlimitedWords' | 'extraProfiles'>;

/** The open journal: the first argument of every repository function. */
export interface Journal extends Omit<StorageServices, 'openDatabase'> {
  database: Database;
  preferences: PreferenceStore;
  getEntitlements(): LimitEntitlements;
}

export async function openJournal(
  services: StorageServices,
  getEntitlements: () => LimitEntitlements,
): Promise<Journal> {
  const { documents, cache, keyValueStore, clock, cryptography } = services;
  const preferences = await loadPreferences(keyValueStore);
  const database = await openDatabase(await services.openDatabase());
  return {
    documents,
    cache,
    keyValueStore,
    clock,
    cryptography,
    database,
    preferences,
    getEntitlements,
  };
}

export function getToday(journal: Journal): CalendarDate {
  return toCalendarDate(journal.clock.getTime());
}

export function getAuthor(journal: Journal): Authored {
  return { authorId: null, authorName: journal.preferences.getState().authorName };
}

/** An edit must be later than the record that it changes, even when the clock is behind. */
export function getNextUpdatedAt(journal: Journal, record: { updatedAt: Timestamp }): Timestamp {
  return Math.max(journal.clock.getTime(), record.updatedAt + 1);
}
