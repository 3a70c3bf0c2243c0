import type { Executor } from '../database/client.js';
import { RECORD_QUOTA_BYTES } from '../limits.js';
import { purgeUnreferencedMedia } from '../media/service.js';
import type { RecordSet } from './RecordSet.js';
import { deleteEvents, writeRecords } from './repository.js';

/** Stores a set's writes and deletes the files that they released. Requires the profile's lock. */
export async function saveRecordSet(
  transaction: Executor,
  profileId: string,
  records: RecordSet,
  now: number,
): Promise<void> {
  const addedBytes = records.addedRecordCount * RECORD_QUOTA_BYTES;
  await deleteEvents(transaction, profileId, records.removedEventIds);
  const changedRecords = [...records.changedRecords];
  const areAllNew = changedRecords.every((record) => records.createdRecords.has(record));
  await writeRecords(transaction, profileId, changedRecords, { now, addedBytes, areAllNew });
  if (records.releasedMediaIds.length > 0) {
    await purgeUnreferencedMedia(transaction, profileId, { ids: records.releasedMediaIds }, now);
  }
}
