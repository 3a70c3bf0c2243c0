import type { Caller } from '../access/repository.js';
import { computeSha256 } from '../access/secrets.js';
import { authorizeRead, authorizeWrite } from '../access/service.js';
import { lockAccount } from '../accounts/repository.js';
import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import { writeRecords } from '../sync/repository.js';
import { createStandaloneRecord } from '../sync/storedRecord.js';
import { detectContentType } from './contentType.js';
import {
  deleteUnreferencedFiles,
  findMediaFile,
  findMediaMetadata,
  insertMediaFile,
  type MediaFilter,
  type MediaMetadata,
} from './repository.js';
import type { StoredMedia } from './schemas.js';

export interface MediaKey {
  profileId: string;
  id: string;
}

export async function storeMedia(
  context: Context,
  caller: Caller,
  { profileId, id }: MediaKey,
  content: Buffer,
  sha256: string,
): Promise<StoredMedia> {
  if (computeSha256(content) !== sha256) {
    throw new ApiError('checksum_mismatch', 'The body does not match X-Content-SHA256');
  }
  const contentType = await detectContentType(content);
  if (!contentType) throw new ApiError('unsupported_media_type', 'Expected MP4 audio or JPEG');

  const now = context.getTime();
  const size = content.length;
  const isNew = await runTransaction(context.database, async (transaction) => {
    // The quota spans the account's profiles.
    await lockAccount(transaction, caller.accountId);
    const locked = await authorizeWrite(transaction, caller, profileId, now);
    const existing = await findMediaMetadata(transaction, profileId, id);
    if (existing?.sha256 === sha256) return false;
    if (existing) throw new ApiError('media_conflict', 'This id is stored with other content');
    const quotaBytes = context.config.ACCOUNT_QUOTA_BYTES;
    if (locked.caller.accountStorageBytes + size > quotaBytes) {
      throw new ApiError('storage_full', `The account's quota of ${quotaBytes} bytes is exhausted`);
    }
    const file = { profileId, id, contentType, size, sha256, content, createdAt: now };
    await insertMediaFile(transaction, file);
    const record = createStandaloneRecord('media', { entity: 'media', id });
    await writeRecords(transaction, profileId, [record], { now, addedBytes: size });
    return true;
  });
  if (isNew) context.realtime.emitProfileChanged({ id: profileId, accountId: caller.accountId });
  return { size, sha256 };
}

export async function getMedia(
  context: Context,
  caller: Caller,
  { profileId, id }: MediaKey,
  { includeContent }: { includeContent: boolean },
): Promise<MediaMetadata & { content?: Buffer }> {
  await authorizeRead(context, caller, profileId);
  const findMedia = includeContent ? findMediaFile : findMediaMetadata;
  const file = await findMedia(context.database, profileId, id);
  if (!file) throw new ApiError('media_not_found', 'The profile has no file with this id');
  return file;
}

/** Replaces unreferenced files with tombstones and returns their count. Requires the profile's lock. */
export async function purgeUnreferencedMedia(
  transaction: Executor,
  profileId: string,
  filter: MediaFilter,
  now: number,
): Promise<number> {
  const files = await deleteUnreferencedFiles(transaction, profileId, filter);
  const tombstones = files.map(({ id }) =>
    createStandaloneRecord('media', { entity: 'tombstone', id, purgedEntity: 'media' }),
  );
  const addedBytes = -files.reduce((sum, { size }) => sum + size, 0);
  await writeRecords(transaction, profileId, tombstones, { now, addedBytes });
  return files.length;
}
