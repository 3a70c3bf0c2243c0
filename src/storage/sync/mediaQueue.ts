import { and, eq, or, sql } from 'drizzle-orm';

import { getMediaPath, listMediaReferences, type MediaReference } from '@/domain/media';
import type { MediaKind } from '@/domain/types';

import { isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { selectUnreferencedMediaIds } from '../mediaFiles';
import { enqueueTransfers } from '../outbox';
import { historyEvents, mediaTransfers, profiles, versions, words } from '../schema';
import { IS_TRANSFER_READY } from './overview';

export interface MediaTransfer extends MediaReference {
  isOnServer: boolean;
}

export type TransferOutcome =
  /** Both this device and the server hold the file. */
  | { status: 'done' }
  | { status: 'downloaded'; temporaryUri: string }
  /** Neither holds it, so another device has to upload it first. */
  | { status: 'missing' }
  | { status: 'rejected'; code: string }
  | { status: 'failed' };

/** `stored` leaves out the files that the server lacks. */
export type TransferScope = 'all' | 'stored';

/** Returns uploads before downloads and new files before old ones. Failing files go last. */
export async function listReadyTransfers(
  journal: Journal,
  profileId: string,
  maxCount: number,
  scope: TransferScope,
): Promise<MediaTransfer[]> {
  const rows = await journal.database.read((session) =>
    session.values<[string, MediaKind, number]>(sql`
      select media_id, kind,
        exists (select 1 from server_media m where m.profile_id = t.profile_id and m.media_id = t.media_id)
          as is_on_server
      from media_transfers t where profile_id = ${profileId} and ${sql.raw(IS_TRANSFER_READY)}
        ${sql`and is_on_server`.if(scope === 'stored')}
      order by failure_count, direction desc, rowid desc limit ${maxCount}
    `),
  );
  return rows.map(([mediaId, kind, isOnServer]) => ({ mediaId, kind, isOnServer: !!isOnServer }));
}

/** Moves downloaded files into the journal and updates the queue. */
export function storeTransferOutcomes(
  journal: Journal,
  profileId: string,
  outcomes: (TransferOutcome & MediaReference)[],
): Promise<void> {
  const isInProfile = eq(mediaTransfers.profileId, profileId);
  // Inside the transaction, no row can be deleted between the check and the move.
  return journal.database.write(async (session) => {
    const mediaIds = outcomes.map(({ mediaId }) => mediaId);
    const unreferencedIds = await selectUnreferencedMediaIds(session, mediaIds);
    const finishedIds = [...unreferencedIds];
    for (const outcome of outcomes.filter(({ mediaId }) => !unreferencedIds.has(mediaId))) {
      const update = session.update(mediaTransfers);
      const isTransfer = and(isInProfile, eq(mediaTransfers.mediaId, outcome.mediaId));
      switch (outcome.status) {
        case 'downloaded':
          await journal.documents.moveFromUri(outcome.temporaryUri, getMediaPath(outcome));
          finishedIds.push(outcome.mediaId);
          break;
        case 'done':
          finishedIds.push(outcome.mediaId);
          break;
        case 'missing':
          await update.set({ direction: 'download', rejectionCode: null }).where(isTransfer);
          break;
        case 'failed':
          await update.set({ failureCount: sql`failure_count + 1` }).where(isTransfer);
          break;
        case 'rejected': {
          // A full account would refuse every other file that it lacks too.
          const isUpload = and(
            isInProfile,
            eq(mediaTransfers.direction, 'upload'),
            sql`media_id not in (select media_id from server_media where profile_id = ${profileId})`,
          );
          const condition = outcome.code === 'storage_full' ? isUpload : isTransfer;
          await update.set({ rejectionCode: outcome.code }).where(condition);
        }
      }
    }
    await session
      .delete(mediaTransfers)
      .where(and(isInProfile, isAmong(mediaTransfers.mediaId, finishedIds)));
  });
}

/** Queues an upload of each file among `mediaIds` that a record of the profile still names. */
export async function enqueueLostFiles(
  session: Session,
  profileId: string,
  mediaIds: string[],
): Promise<void> {
  const isInProfile = eq(sql`+profile_id`, profileId);
  const references = listMediaReferences({
    profiles: await session.select().from(profiles).where(eq(profiles.id, profileId)),
    words: await session
      .select()
      .from(words)
      .where(and(isInProfile, isAmong(words.photoMediaId, mediaIds))),
    versions: await session
      .select()
      .from(versions)
      .where(and(isInProfile, isAmong(versions.audioMediaId, mediaIds))),
    historyEvents: await session
      .select()
      .from(historyEvents)
      .where(
        and(
          isInProfile,
          or(
            isAmong(historyEvents.oldMediaId, mediaIds),
            isAmong(historyEvents.newMediaId, mediaIds),
          ),
        ),
      ),
  });
  const lostIds = new Set(mediaIds);
  const lostReferences = references.filter(({ mediaId }) => lostIds.has(mediaId));
  await enqueueTransfers(session, profileId, lostReferences, 'upload');
}
