import { eq, sql } from 'drizzle-orm';

import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { requireProfile } from '../profileQueries';
import { storeRecords, versionColumns, wordColumns, type WordRecords } from '../records';
import {
  drafts,
  historyEvents,
  mediaTransfers,
  outbox,
  profiles,
  versions,
  words,
} from '../schema';
import { unenrollProfile } from './enrollment';

/** Returns copies of `records` under new ids. A parent that is not among them keeps its id. */
export function copyUnderNewIds(
  journal: Journal,
  records: WordRecords,
  profileId: string,
): WordRecords {
  const { createId } = journal.cryptography;
  const newIds = new Map([...records.words, ...records.versions].map(({ id }) => [id, createId()]));
  const getId = (id: string): string => newIds.get(id) ?? id;
  return {
    words: records.words.map((word) => ({ ...word, id: getId(word.id), profileId })),
    versions: records.versions.map((version) => ({
      ...version,
      id: getId(version.id),
      profileId,
      wordId: getId(version.wordId),
    })),
    historyEvents: records.historyEvents.map((event) => ({
      ...event,
      id: createId(),
      profileId,
      wordId: getId(event.wordId),
      versionId: event.versionId && getId(event.versionId),
    })),
  };
}

/** Moves the profile's words, versions and history to new ids, under `targetProfileId`. */
export async function reassignRecordIds(
  journal: Journal,
  session: Session,
  profileId: string,
  targetProfileId = profileId,
): Promise<void> {
  const records = {
    words: await session.delete(words).where(eq(words.profileId, profileId)).returning(wordColumns),
    versions: await session
      .delete(versions)
      .where(eq(versions.profileId, profileId))
      .returning(versionColumns),
    historyEvents: await session
      .delete(historyEvents)
      .where(eq(historyEvents.profileId, profileId))
      .returning(),
  };
  for (const table of [outbox, mediaTransfers]) {
    await session.delete(table).where(eq(table.profileId, profileId));
  }
  await storeRecords(session, copyUnderNewIds(journal, records, targetProfileId));
}

/** Turns an owned profile into a local one with all new ids, and returns the new profile id. */
export async function reassignProfileId(journal: Journal, profileId: string): Promise<string> {
  const id = journal.cryptography.createId();
  await journal.database.write(async (session) => {
    await requireProfile(session, profileId);
    await unenrollProfile(session, profileId);
    await session.run(sql`
      insert into profiles (id, name, birth_date, color, avatar_media_id, created_at, updated_at, sync_consent)
      select ${id}, name, birth_date, color, avatar_media_id, created_at, updated_at, sync_consent
      from profiles where id = ${profileId}
    `);
    await reassignRecordIds(journal, session, profileId, id);
    await session.update(drafts).set({ profileId: id }).where(eq(drafts.profileId, profileId));
    await session.delete(profiles).where(eq(profiles.id, profileId));
  });
  if (journal.preferences.getState().lastProfileId === profileId) {
    await journal.preferences.update({ lastProfileId: id });
  }
  return id;
}
