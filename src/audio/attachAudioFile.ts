import { MAX_MEDIA_BYTE_COUNT, MAX_RECORDING_DURATION_MS } from '@/domain/limits';
import type { Draft } from '@/domain/types';
import { createDraft } from '@/storage/drafts';
import type { Journal } from '@/storage/Journal';
import { storeMediaFile } from '@/storage/mediaFiles';

import { inspectAudioFile, type OtherFileFormat } from './inspectAudioFile';

/** Encoders pad a 60 s recording, and anything below this still displays as 1:00. */
const DURATION_TOLERANCE_MS = 500;
/** Enough to recognize the format of a file that is too large to read. */
const PREFIX_BYTE_COUNT = 64;

export type AttachmentRefusal =
  | { reason: OtherFileFormat | 'appleLossless' | 'unsupportedCodec' }
  | { reason: 'tooLong'; durationMs: number }
  | { reason: 'tooLarge'; byteCount: number };

export type AttachmentResult = { draft: Draft } | { refusal: AttachmentRefusal };

async function checkFile(
  journal: Journal,
  path: string,
): Promise<AttachmentRefusal | { reason: null; durationMs: number }> {
  const file = await journal.cache.openForReading(path);
  const { byteCount } = file;
  const isTooLarge = byteCount > MAX_MEDIA_BYTE_COUNT;
  const bytes = await file
    .read(0, isTooLarge ? PREFIX_BYTE_COUNT : byteCount)
    .finally(() => file.close());
  const info = inspectAudioFile(bytes);

  // The prefix of any MP4 reads as damaged.
  if (isTooLarge && info.format === 'damaged') return { reason: 'tooLarge', byteCount };
  if (info.format !== 'm4a') return { reason: info.format };
  if (info.codec === 'appleLossless') return { reason: 'appleLossless' };
  if (info.codec !== 'aac') return { reason: 'unsupportedCodec' };
  if (info.durationMs >= MAX_RECORDING_DURATION_MS + DURATION_TOLERANCE_MS) {
    return { reason: 'tooLong', durationMs: info.durationMs };
  }
  return { reason: null, durationMs: Math.min(info.durationMs, MAX_RECORDING_DURATION_MS) };
}

/** Stores the picked copy at `sourceUri` as a draft, or says why it cannot be a recording. */
export async function attachAudioFile(
  journal: Journal,
  profileId: string,
  sourceUri: string,
): Promise<AttachmentResult> {
  const path = `attachments/${journal.cryptography.createId()}.m4a`;
  try {
    await journal.cache.moveFromUri(sourceUri, path);
    const result = await checkFile(journal, path);
    if (result.reason !== null) return { refusal: result };
    const draft = await createDraft(journal, profileId, {
      mediaId: await storeMediaFile(journal, await journal.cache.getUri(path), 'audio'),
      durationMs: result.durationMs,
      levels: null,
      trimStartMs: null,
      trimEndMs: null,
    });
    return { draft };
  } finally {
    await journal.cache.deleteFile(path);
  }
}
