import pMap from 'p-map';

import { getMediaPath } from '@/domain/media';
import { parseJson } from '@/domain/parseJson';
import { hasMediaFile } from '@/storage/mediaFiles';
import {
  listReadyTransfers,
  storeTransferOutcomes,
  type MediaTransfer,
  type TransferOutcome,
  type TransferScope,
} from '@/storage/sync/mediaQueue';

import {
  createAuthorizationHeaders,
  createResponseError,
  requireServerUrl,
  runWithTimeout,
  sendRequest,
} from './api';
import { markRejectionHandled } from './markRejectionHandled';
import type { SyncContext } from './SyncContext';
import { hasErrorCode, SyncError } from './SyncError';
import type { ProfileSession } from './syncState';

export const MEDIA_CONCURRENCY = 4;
/** Records sync between batches, so a long media queue does not delay an edit. */
const BATCH_FILE_COUNT = 16;
/** Twice the size of a full-length recording. It sets a download's timeout. */
const EXPECTED_FILE_BYTE_COUNT = 1_000_000;
const DOWNLOAD_DIRECTORY = 'downloads';
const CHECKSUM_HEADER = 'X-Content-SHA256';

function getMediaUrl(context: SyncContext, { profile }: ProfileSession, mediaId: string): string {
  return `${requireServerUrl(context)}/media/${mediaId}?profileId=${profile.profileId}`;
}

async function uploadFile(
  context: SyncContext,
  session: ProfileSession,
  transfer: MediaTransfer,
): Promise<TransferOutcome> {
  const { documents, cryptography, fileTransfer } = context.services;
  const path = getMediaPath(transfer);
  // expo-crypto hashes only whole buffers. The transfer itself streams from the disk.
  const bytes = await documents.readBytes(path);
  const byteCount = bytes.length;
  const sha256 = await cryptography.calculateSha256(bytes);
  const url = getMediaUrl(context, session, transfer.mediaId);
  const headers = {
    ...createAuthorizationHeaders(session.token),
    'Content-Type': 'application/octet-stream',
    [CHECKSUM_HEADER]: sha256,
  };
  const response = await runWithTimeout(context, byteCount * MEDIA_CONCURRENCY, (signal) =>
    fileTransfer.upload(path, { url, headers, signal }),
  );
  const body = parseJson(response.body) as { size?: number; sha256?: string } | null | undefined;
  if (body?.sha256 === sha256 && body.size === byteCount) return { status: 'done' };

  const error = createResponseError(response.status, body);
  if (
    hasErrorCode(
      error,
      'storage_full',
      'payload_too_large',
      'unsupported_media_type',
      'media_conflict',
    )
  ) {
    return { status: 'rejected', code: error.code };
  }
  throw error;
}

async function downloadFile(
  context: SyncContext,
  session: ProfileSession,
  { mediaId }: MediaTransfer,
): Promise<TransferOutcome> {
  const { cache, cryptography, fileTransfer } = context.services;
  const path = `${DOWNLOAD_DIRECTORY}/${mediaId}`;
  // The native download reports no headers, so a second request fetches the checksum.
  const params = { path: { id: mediaId }, query: { profileId: session.profile.profileId } };
  const headRequest = markRejectionHandled(
    sendRequest(context, session.token, (client) => client.HEAD('/media/{id}', { params })),
  );
  const url = getMediaUrl(context, session, mediaId);
  const headers = createAuthorizationHeaders(session.token);
  await runWithTimeout(context, EXPECTED_FILE_BYTE_COUNT * MEDIA_CONCURRENCY, (signal) =>
    fileTransfer.download(path, { url, headers, signal }),
  );
  const expectedSha256 = (await headRequest).response.headers.get(CHECKSUM_HEADER);
  const sha256 = await cryptography.calculateSha256(await cache.readBytes(path));
  if (sha256 !== expectedSha256) {
    throw new SyncError(
      'checksum_mismatch',
      `File ${mediaId} has SHA-256 ${sha256}, expected ${expectedSha256}`,
    );
  }
  return { status: 'downloaded', temporaryUri: await cache.getUri(path) };
}

async function transferFile(
  context: SyncContext,
  session: ProfileSession,
  transfer: MediaTransfer,
): Promise<TransferOutcome> {
  if (await hasMediaFile(context.journal, transfer)) {
    return transfer.isOnServer ? { status: 'done' } : uploadFile(context, session, transfer);
  }
  return transfer.isOnServer ? downloadFile(context, session, transfer) : { status: 'missing' };
}

/** Transfers the next batch of files and returns how many it settled. Throws if all failed. */
export async function transferMedia(
  context: SyncContext,
  session: ProfileSession,
  scope: TransferScope = 'all',
): Promise<number> {
  const { journal } = context;
  const { profileId } = session.profile;
  const transfers = await listReadyTransfers(journal, profileId, BATCH_FILE_COUNT, scope);
  const outcomes: (TransferOutcome & MediaTransfer)[] = [];
  const errors: unknown[] = [];
  await pMap(
    transfers,
    async (transfer) => {
      // After a failure the remaining files would most likely wait for the same timeout.
      if (errors.length > 0) return;
      const outcome = await transferFile(context, session, transfer).catch(
        (error: unknown): TransferOutcome => {
          errors.push(error);
          return { status: 'failed' };
        },
      );
      outcomes.push({ ...transfer, ...outcome });
    },
    { concurrency: MEDIA_CONCURRENCY },
  );
  try {
    await storeTransferOutcomes(journal, profileId, outcomes);
  } finally {
    await journal.cache.deleteDirectory(DOWNLOAD_DIRECTORY);
  }
  if (errors.length > 0 && errors.length === outcomes.length) throw errors[0];
  return outcomes.length - errors.length;
}
