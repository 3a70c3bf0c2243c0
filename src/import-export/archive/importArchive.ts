import { strFromU8, strToU8 } from 'fflate';

import { JournalError } from '@/domain/JournalError';
import { getMediaPath, type MediaReference } from '@/domain/media';
import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { Journal } from '@/storage/Journal';
import { deleteReleasedMedia, hasMediaFile, releaseMedia } from '@/storage/mediaFiles';
import { isProfileSynced } from '@/storage/outbox';
import { findProfile, requireProfile } from '@/storage/profileQueries';
import { enqueueLostFiles } from '@/storage/sync/mediaQueue';

import { createYielder, type Yielder } from '../createYielder';
import { runInTemporaryDirectory, type TransferOptions } from '../temporaryFiles';
import { openArchive } from './archiveReader';
import type { ArchiveMediaFile, Manifest, ManifestPage } from './manifest';
import { resolveProfileOffset, shiftId } from './recordIds';
import { storeArchivedProfile, storeManifestPage, type ImportCounts } from './storeArchive';

const STAGING_PROGRESS_SHARE = 0.6;
const RELEASE_BATCH_FILE_COUNT = 500;

export interface ArchiveImport extends ImportCounts, Pick<Manifest, 'partNumber' | 'isLastPart'> {
  profileId: string;
  profileName: string;
  isNewProfile: boolean;
  /** Recordings and photos that this device lacked. */
  addedFileCount: number;
}

interface ImportContext {
  journal: Journal;
  /** In the cache. It holds the archive, its validated pages and its new media files. */
  directory: string;
  yieldIfDue: Yielder;
  onProgress: (fraction: number) => void;
}

interface StagedArchive {
  manifest: Manifest;
  idOffset: number;
  newMedia: MediaReference[];
}

const getPagePath = (directory: string, index: number): string => `${directory}/${index}.json`;

/** Validates every record and file, and unpacks into the cache what this device lacks. */
async function stageArchive(context: ImportContext, zipPath: string): Promise<StagedArchive> {
  const { journal, directory, yieldIfDue, onProgress } = context;
  const zipFile = await journal.cache.openForReading(zipPath);
  try {
    const archive = await openArchive(zipFile, journal.cryptography, yieldIfDue);
    const { manifest } = archive;
    const idOffset = await journal.database.read((session) =>
      resolveProfileOffset(journal, session, manifest),
    );
    const newMedia = new Map<string, MediaReference>();

    async function stageFile(file: ArchiveMediaFile): Promise<void> {
      const bytes = await archive.readFile(file);
      const reference = { mediaId: shiftId(file.mediaId, idOffset), kind: file.kind };
      const path = getMediaPath(reference);
      if (!(await hasMediaFile(journal, reference))) {
        await journal.cache.writeBytes(`${directory}/${path}`, bytes);
        newMedia.set(path, reference);
      }
      await yieldIfDue();
    }

    if (manifest.avatarFile) await stageFile(manifest.avatarFile);
    for (const [pageIndex, pageFile] of manifest.pages.entries()) {
      const page = await archive.readPage(pageFile);
      const pageBytes = strToU8(JSON.stringify({ ...page, files: [] }));
      await journal.cache.writeBytes(getPagePath(directory, pageIndex), pageBytes);
      for (const [fileIndex, file] of page.files.entries()) {
        const stagedPageCount = pageIndex + fileIndex / page.files.length;
        onProgress((STAGING_PROGRESS_SHARE * stagedPageCount) / manifest.pages.length);
        await stageFile(file);
      }
      await yieldIfDue();
    }
    return { manifest, idOffset, newMedia: [...newMedia.values()] };
  } finally {
    await zipFile.close();
  }
}

/** Stores every record in one transaction. Adds a replaced avatar to `releasedMedia`. */
function commitArchive(
  { journal, directory, yieldIfDue, onProgress }: ImportContext,
  { manifest, idOffset, newMedia }: StagedArchive,
  releasedMedia: MediaReference[],
): Promise<Omit<ArchiveImport, 'addedFileCount'>> {
  return journal.database.write(async (session) => {
    const profileId = shiftId(manifest.profile.id, idOffset);
    if ((await resolveProfileOffset(journal, session, manifest)) !== idOffset) {
      throw new JournalError('notFound', `Profile ${profileId} changed during the import`);
    }
    const target = { profileId, idOffset, isSynced: await isProfileSynced(session, profileId) };
    const isNewProfile = (await findProfile(session, profileId)) === null;
    const replacedAvatar = await storeArchivedProfile(journal, session, target, manifest.profile);
    await releaseMedia(journal, session, replacedAvatar);
    releasedMedia.push(...replacedAvatar);

    const totals = {
      addedWordCount: 0,
      updatedWordCount: 0,
      addedDraftCount: 0,
      keptDeletedCount: 0,
    };
    for (const index of manifest.pages.keys()) {
      const pageBytes = await journal.cache.readBytes(getPagePath(directory, index));
      const page = JSON.parse(strFromU8(pageBytes)) as ManifestPage;
      const counts = await storeManifestPage(journal, session, target, page);
      for (const key of Object.keys(totals) as (keyof ImportCounts)[]) totals[key] += counts[key];
      const storedShare = (index + 1) / manifest.pages.length;
      onProgress(STAGING_PROGRESS_SHARE + (1 - STAGING_PROGRESS_SHARE) * storedShare);
      await yieldIfDue();
    }
    if (target.isSynced) {
      // A stored record may name a file that never reached the server.
      const mediaIds = newMedia.map(({ mediaId }) => mediaId);
      await enqueueLostFiles(session, profileId, mediaIds);
    }
    const { name: profileName } = await requireProfile(session, profileId);
    const { partNumber, isLastPart } = manifest;
    return { ...totals, profileId, profileName, isNewProfile, partNumber, isLastPart };
  });
}

/** It ignores a cancellation, because it also runs to undo one. */
async function forEachBatch(
  references: MediaReference[],
  visit: (batch: MediaReference[]) => Promise<void>,
): Promise<void> {
  const yieldIfDue = createYielder();
  for (const batch of splitIntoBatches(references, RELEASE_BATCH_FILE_COUNT)) {
    await visit(batch);
    await yieldIfDue();
  }
}

async function applyArchive(context: ImportContext, staged: StagedArchive): Promise<ArchiveImport> {
  const { journal, directory, yieldIfDue } = context;
  const releasedMedia = [...staged.newMedia];
  // If the app ends before the commit, the marks make the next launch delete these files. Unmarked
  // recordings would be recovered as drafts.
  await journal.database.write((session) =>
    forEachBatch(releasedMedia, (batch) => releaseMedia(journal, session, batch)),
  );
  try {
    for (const reference of staged.newMedia) {
      const path = getMediaPath(reference);
      await journal.documents.moveFromUri(await journal.cache.getUri(`${directory}/${path}`), path);
      await yieldIfDue();
    }
    const result = await commitArchive(context, staged, releasedMedia);
    return { ...result, addedFileCount: staged.newMedia.length };
  } finally {
    // Clears the marks and deletes the files that no record uses. The next launch repeats a failure.
    await forEachBatch(releasedMedia, (batch) => deleteReleasedMedia(journal, batch)).catch(
      () => undefined,
    );
  }
}

/**
 * Merges the archive at `sourceUri`, a temporary file that this consumes, into the journal. It
 * stores everything or nothing, and throws `ArchiveError` for an archive that it refuses.
 */
export function importArchive(
  journal: Journal,
  sourceUri: string,
  { signal, onProgress = () => undefined }: TransferOptions = {},
): Promise<ArchiveImport> {
  return runInTemporaryDirectory(journal, 'import', async (directory) => {
    const context = { journal, directory, yieldIfDue: createYielder(signal), onProgress };
    const zipPath = `${directory}/archive.zip`;
    await journal.cache.moveFromUri(sourceUri, zipPath);
    const result = await applyArchive(context, await stageArchive(context, zipPath));
    // The import has committed, and the next launch repeats a failed deletion.
    await journal.cache.deleteDirectory(directory).catch(() => undefined);
    return result;
  });
}
