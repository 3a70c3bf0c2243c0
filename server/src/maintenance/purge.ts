import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { DELETED_RETENTION_MS, HOUR_MS, UNREFERENCED_MEDIA_GRACE_MS } from '../limits.js';
import { purgeUnreferencedMedia } from '../media/service.js';
import {
  listProfileIdsWithUncheckedMedia,
  lockProfile,
  updateProfile,
} from '../profiles/repository.js';
import { purgeRecord } from '../sync/deletion.js';
import { RecordSet } from '../sync/RecordSet.js';
import { listExpiredRootIds, listRecordsByRoot } from '../sync/repository.js';
import { saveRecordSet } from '../sync/saveRecordSet.js';
import { isDeletable } from '../sync/storedRecord.js';

const FIRST_RUN_DELAY_MS = 5 * 60_000;

/**
 * Runs `write` under the profile's lock, like any other writer, which makes the purge safe beside
 * pushes and other processes. `write` returns whether it changed a record.
 */
async function writeProfile(
  context: Context,
  profileId: string,
  write: (transaction: Executor) => Promise<boolean>,
): Promise<void> {
  try {
    const changedProfile = await runTransaction(context.database, async (transaction) => {
      const profile = await lockProfile(transaction, profileId);
      return profile && (await write(transaction)) ? profile : undefined;
    });
    if (changedProfile) context.realtime.emitProfileChanged(changedProfile);
  } catch (error) {
    // The other profiles are still purged, and the next run retries this one.
    context.logger.error({ error, profileId }, 'purge of a profile failed');
  }
}

async function purgeExpiredRecords(context: Context, now: number): Promise<void> {
  const deletedBefore = now - DELETED_RETENTION_MS;
  for (const { profileId, rootIds } of await listExpiredRootIds(context.database, deletedBefore)) {
    await writeProfile(context, profileId, async (transaction) => {
      // Read under the lock: a record may have been restored since it was listed.
      const storedRecords = await listRecordsByRoot(transaction, profileId, rootIds);
      const records = new RecordSet(storedRecords);
      for (const record of storedRecords) {
        if (isDeletable(record) && (record.data.deletedAt ?? Infinity) <= deletedBefore) {
          purgeRecord(records, record);
        }
      }
      await saveRecordSet(transaction, profileId, records, now);
      return records.changedRecords.size > 0;
    });
  }
}

async function purgeOrphanedMedia(context: Context, now: number): Promise<void> {
  const graceMs = UNREFERENCED_MEDIA_GRACE_MS;
  for (const profileId of await listProfileIdsWithUncheckedMedia(context.database, graceMs)) {
    await writeProfile(context, profileId, async (transaction) => {
      await updateProfile(transaction, profileId, { mediaCheckedAt: now });
      const filter = { uploadedBefore: now - graceMs };
      return (await purgeUnreferencedMedia(transaction, profileId, filter, now)) > 0;
    });
  }
}

/** Purges expired deleted records, then files that no record references. */
export async function runPurge(context: Context): Promise<void> {
  const now = context.getTime();
  await purgeExpiredRecords(context, now);
  await purgeOrphanedMedia(context, now);
}

/** Runs the purge hourly. Returns a function that stops it and waits for the current run. */
export function schedulePurge(context: Context): () => Promise<void> {
  let currentRun = Promise.resolve();
  let timer = setTimeout(startRun, FIRST_RUN_DELAY_MS);

  function startRun(): void {
    currentRun = currentRun
      .then(() => runPurge(context))
      .catch((error: unknown) => context.logger.error({ error }, 'purge failed'));
    timer = setTimeout(startRun, HOUR_MS);
  }

  return () => {
    clearTimeout(timer);
    return currentRun;
  };
}
