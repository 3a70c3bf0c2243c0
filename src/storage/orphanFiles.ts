import { desc, eq, lt } from 'drizzle-orm';

import { DAY_MS } from '@/domain/calendarDate';
import { MEDIA_DIRECTORY, MEDIA_EXTENSIONS } from '@/domain/media';
import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { Timestamp } from '@/domain/types';

import { createDraft } from './drafts';
import type { Journal } from './Journal';
import { deleteReleasedMedia, selectUnreferencedMediaIds, storeMediaFile } from './mediaFiles';
import { profiles, releasedMedia } from './schema';

/** A screen's query waits for at most one batch. */
const BATCH_FILE_COUNT = 1000;

export interface OrphanCleanupOptions {
  /** Files modified since then may belong to a recording, form or import in progress. */
  launchedAt: Timestamp;
  /** Where the recorder writes, relative to the document directory. */
  recorderDirectory: string;
  /** Returns null when the file is not a playable recording. */
  readDurationMs: (bytes: Uint8Array) => number | null;
}

const getMediaId = (fileName: string): string => fileName.replace(/\.[^.]*$/, '');

async function listUnreferencedMediaPaths(journal: Journal): Promise<string[]> {
  const fileNames = await journal.documents.listFileNames(MEDIA_DIRECTORY);
  const paths: string[] = [];
  for (const batch of splitIntoBatches(fileNames, BATCH_FILE_COUNT)) {
    const unreferencedIds = await journal.database.read((session) =>
      selectUnreferencedMediaIds(session, batch.map(getMediaId)),
    );
    for (const fileName of batch) {
      if (unreferencedIds.has(getMediaId(fileName))) paths.push(`${MEDIA_DIRECTORY}/${fileName}`);
    }
  }
  return paths;
}

async function listOrphanPaths(journal: Journal, recorderDirectory: string): Promise<string[]> {
  const recorderFileNames = await journal.documents.listFileNames(recorderDirectory);
  return [
    ...(await listUnreferencedMediaPaths(journal)),
    ...recorderFileNames.map((fileName) => `${recorderDirectory}/${fileName}`),
  ];
}

/** A file does not say whose it is, so it goes to the child who was open last. */
async function findRecoveryProfileId(journal: Journal): Promise<string | undefined> {
  const lastProfileId = journal.preferences.getState().lastProfileId ?? '';
  const profile = await journal.database.read((session) =>
    session
      .select({ id: profiles.id })
      .from(profiles)
      .orderBy(desc(eq(profiles.id, lastProfileId)), profiles.createdAt)
      .get(),
  );
  return profile?.id;
}

async function resolveOrphanFile(
  journal: Journal,
  path: string,
  { launchedAt, readDurationMs }: OrphanCleanupOptions,
): Promise<void> {
  const { documents } = journal;
  const info = await documents.getInfo(path);
  if (!info || info.modifiedAt >= launchedAt) return;

  const isAudio = path.endsWith(`.${MEDIA_EXTENSIONS.audio}`);
  const durationMs = isAudio ? readDurationMs(await documents.readBytes(path)) : null;
  if (durationMs === null) {
    if (launchedAt - info.modifiedAt > DAY_MS) await documents.deleteFile(path);
    return;
  }
  // Without a profile the recording stays on disk until there is one.
  const profileId = await findRecoveryProfileId(journal);
  if (!profileId) return;
  const mediaId = await storeMediaFile(journal, await documents.getUri(path), 'audio');
  const audio = { mediaId, durationMs, levels: null, trimStartMs: null, trimEndMs: null };
  await createDraft(journal, profileId, audio, Math.round(info.modifiedAt));
}

/** Turns playable unreferenced recordings into drafts and deletes other files after 24 hours. */
export async function cleanUpOrphanFiles(
  journal: Journal,
  options: OrphanCleanupOptions,
): Promise<void> {
  // Interrupted deletions finish first, or their recordings would be recovered as drafts.
  const releasedReferences = await journal.database.read((session) =>
    session.select().from(releasedMedia).where(lt(releasedMedia.releasedAt, options.launchedAt)),
  );
  await deleteReleasedMedia(journal, releasedReferences);

  for (const path of await listOrphanPaths(journal, options.recorderDirectory)) {
    await resolveOrphanFile(journal, path, options);
  }
}
