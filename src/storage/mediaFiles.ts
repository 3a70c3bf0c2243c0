import { sql, type SQL } from 'drizzle-orm';

import { getMediaPath, MEDIA_DIRECTORY, type MediaReference } from '@/domain/media';
import type { MediaKind } from '@/domain/types';

import { insertRows, isAmong } from './database/bulk';
import type { Session } from './database/Database';
import type { Journal } from './Journal';
import { mediaTransfers, releasedMedia } from './schema';

/** Moves a recorded, picked or processed file into the journal and returns its new media id. */
export async function storeMediaFile(
  journal: Journal,
  sourceUri: string,
  kind: MediaKind,
): Promise<string> {
  const mediaId = journal.cryptography.createId();
  await journal.documents.moveFromUri(sourceUri, getMediaPath({ mediaId, kind }));
  return mediaId;
}

export async function hasMediaFile(journal: Journal, reference: MediaReference): Promise<boolean> {
  return (await journal.documents.getInfo(getMediaPath(reference))) !== null;
}

/** Returns null when the file is not on this device. */
export async function getMediaUri(
  journal: Journal,
  reference: MediaReference,
): Promise<string | null> {
  if (!(await hasMediaFile(journal, reference))) return null;
  return journal.documents.getUri(getMediaPath(reference));
}

export function getMediaByteCount(journal: Journal): Promise<number> {
  return journal.documents.getDirectoryByteCount(MEDIA_DIRECTORY);
}

function isReferenced(mediaId: SQL): SQL {
  return sql`(
    exists (select 1 from versions where audio_media_id = ${mediaId})
    or exists (select 1 from drafts where drafts.id = ${mediaId})
    or exists (select 1 from words where photo_media_id = ${mediaId})
    or exists (select 1 from history_events where old_media_id = ${mediaId})
    or exists (select 1 from history_events where new_media_id = ${mediaId})
    or exists (select 1 from profiles where avatar_media_id = ${mediaId})
  )`;
}

/** Returns the members of `mediaIds` that no row names. */
export async function selectUnreferencedMediaIds(
  session: Session,
  mediaIds: string[],
): Promise<Set<string>> {
  const rows = await session.values<[string]>(sql`
    select candidate.value from json_each(${JSON.stringify(mediaIds)}) candidate
    where not ${isReferenced(sql`candidate.value`)}
  `);
  return new Set(rows.map(([mediaId]) => mediaId));
}

/**
 * Marks files for deletion, in the transaction that drops their references. Call
 * `deleteReleasedMedia` after the commit. If the app ends first, the next launch calls it.
 */
export function releaseMedia(
  journal: Journal,
  session: Session,
  references: MediaReference[],
): Promise<void> {
  const releasedAt = journal.clock.getTime();
  const rows = references.map(({ mediaId, kind }) => ({ mediaId, kind, releasedAt }));
  return insertRows(session, releasedMedia, rows, 'update');
}

/** Deletes the files among `references` that no row names, and clears their marks. */
export async function deleteReleasedMedia(
  journal: Journal,
  references: MediaReference[],
): Promise<void> {
  if (references.length === 0) return;
  const mediaIds = references.map(({ mediaId }) => mediaId);
  // The transaction keeps a new reference from appearing between the check and the deletion.
  await journal.database.write(async (session) => {
    const unreferencedIds = await selectUnreferencedMediaIds(session, mediaIds);
    for (const reference of references.filter(({ mediaId }) => unreferencedIds.has(mediaId))) {
      await journal.documents.deleteFile(getMediaPath(reference));
    }
    await session
      .delete(mediaTransfers)
      .where(isAmong(mediaTransfers.mediaId, [...unreferencedIds]));
    await session.delete(releasedMedia).where(isAmong(releasedMedia.mediaId, mediaIds));
  });
}

/** Runs a transaction that returns the files it stopped referencing, then deletes those files. */
export async function writeAndReleaseMedia(
  journal: Journal,
  operation: (session: Session) => Promise<MediaReference[]>,
): Promise<void> {
  const references = await journal.database.write(async (session) => {
    const releasedReferences = await operation(session);
    await releaseMedia(journal, session, releasedReferences);
    return releasedReferences;
  });
  // The write has succeeded, and the marks make the next launch repeat a failed deletion.
  await deleteReleasedMedia(journal, references).catch((error: unknown) =>
    console.warn('deleteReleasedMedia failed', error),
  );
}
