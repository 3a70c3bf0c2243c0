import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { authorNameSchema, calendarDateSchema } from '@/domain/inputSchemas';
import { WORD_SORTS } from '@/domain/views';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { readStoredValue } from './readStoredValue';

const PREFERENCES_KEY = 'preferences';

// Each field falls back alone, so one invalid value does not reset the others.
const preferencesSchema = z.object({
  authorName: authorNameSchema.catch(''),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  wordSort: z.enum(WORD_SORTS).catch('newest'),
  lastProfileId: z.string().nullable().catch(null),
  reminderEnabled: z.boolean().catch(false),
  reminderTime: z.iso.time({ precision: -1 }).catch('19:00'),
  lastMemoryNotifiedOn: calendarDateSchema.nullable().catch(null),
  isReminderPermissionDenied: z.boolean().catch(false),
  lastTappedReminderId: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferenceStore extends Omit<StoreApi<Preferences>, 'setState'> {
  /** Changes the state only after the write has succeeded. */
  update(changes: Partial<Preferences>): Promise<void>;
}

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<PreferenceStore> {
  const storedPreferences = await readStoredValue(
    keyValueStore,
    PREFERENCES_KEY,
    preferencesSchema,
  );
  const { setState, ...store } = createStore<Preferences>(
    () => storedPreferences ?? preferencesSchema.parse({}),
  );
  const mutex = new Mutex();
  return {
    ...store,
    update: (changes) =>
      mutex.runExclusive(async () => {
        const preferences = { ...store.getState(), ...changes };
        await keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
        setState(preferences);
      }),
  };
}
