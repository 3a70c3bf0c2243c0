import { and, eq, isNotNull } from 'drizzle-orm';

import type { ChangedFields, LocalChange, SyncEntity } from '@/domain/changes';
import { listMediaReferences, type WordMediaReference } from '@/domain/media';
import type { HistoryEvent, Profile, Version, Word } from '@/domain/types';

import { insertRows, isAmong } from './database/bulk';
import type { Session } from './database/Database';
import type { Journal } from './Journal';
import type { WordRecords } from './records';
import { mediaTransfers, outbox, syncedProfiles } from './schema';

export interface QueuedWork {
  changes: LocalChange[];
  /** Files that the changes introduce. They are uploaded after the changes. */
  media?: WordMediaReference[];
}

export async function isProfileSynced(session: Session, profileId: string): Promise<boolean> {
  return (await session.$count(syncedProfiles, eq(syncedProfiles.profileId, profileId))) > 0;
}

/** Queues the result of `createWork` for the server. Does nothing for a profile that does not sync. */
export async function enqueueWork(
  journal: Journal,
  session: Session,
  profileId: string,
  createWork: () => QueuedWork,
): Promise<void> {
  if (!(await isProfileSynced(session, profileId))) return;

  const { changes, media = [] } = createWork();
  const outboxRows = changes.map((change) => ({
    ...change,
    id: journal.cryptography.createId(),
    profileId,
  }));
  // A word's rejected changes are resent with its new ones, which must not overtake them.
  const wordIds = [...new Set(changes.flatMap(({ wordId }) => wordId ?? []))];
  await session
    .update(outbox)
    .set({ rejectionCode: null })
    .where(
      and(
        eq(outbox.profileId, profileId),
        isAmong(outbox.wordId, wordIds),
        isNotNull(outbox.rejectionCode),
      ),
    );
  await insertRows(session, outbox, outboxRows, 'skip');
  await enqueueTransfers(session, profileId, media, 'upload');
}

/** An upload replaces a queued download of the same file, but never the reverse. */
export function enqueueTransfers(
  session: Session,
  profileId: string,
  references: WordMediaReference[],
  direction: 'upload' | 'download',
): Promise<void> {
  const rows = references.map((reference) => ({ ...reference, profileId, direction }));
  return insertRows(session, mediaTransfers, rows, direction === 'upload' ? 'update' : 'skip');
}

export function createUpsertChange(
  entity: SyncEntity,
  record: Pick<Word, 'id' | 'updatedAt'>,
  wordId: string | null,
  fields: ChangedFields,
): LocalChange {
  const { id: recordId, updatedAt } = record;
  return { entity, recordId, wordId, updatedAt, action: { operation: 'upsert', fields } };
}

/** Queues the changed `fields` of a profile record, and its avatar if that is among them. */
export function enqueueProfileEdit(
  journal: Journal,
  session: Session,
  profile: Pick<Profile, 'id' | 'updatedAt'>,
  fields: Partial<Profile>,
): Promise<void> {
  return enqueueWork(journal, session, profile.id, () => ({
    changes: [createUpsertChange('profile', profile, null, fields)],
    media: listMediaReferences({ profiles: [{ avatarMediaId: fields.avatarMediaId ?? null }] }),
  }));
}

function createWordChange(word: Word): LocalChange {
  const { id, profileId, updatedAt, deletedAt, ...fields } = word;
  return createUpsertChange('word', word, id, fields);
}

function createVersionChange(version: Version): LocalChange {
  const { id, profileId, updatedAt, deletedAt, ...fields } = version;
  return createUpsertChange('version', version, version.wordId, fields);
}

function createHistoryEventChange(event: HistoryEvent): LocalChange {
  const { id, profileId, ...fields } = event;
  return createUpsertChange('historyEvent', { id, updatedAt: event.at }, event.wordId, fields);
}

/** Returns the changes that send every field of `records`. */
export function createRecordChanges(records: Partial<WordRecords>): LocalChange[] {
  return [
    ...(records.words ?? []).map(createWordChange),
    ...(records.versions ?? []).map(createVersionChange),
    ...(records.historyEvents ?? []).map(createHistoryEventChange),
  ];
}
