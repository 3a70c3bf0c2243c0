import { getMediaPath } from '@/domain/media';
import { forEachWordBundle, listWordIds } from '@/storage/archiveRecords';
import { listDrafts } from '@/storage/drafts';
import { getToday, type Journal } from '@/storage/Journal';
import { requireProfile } from '@/storage/profileQueries';

import { createYielder } from '../createYielder';
import {
  createDateLabeler,
  getKeepsakeFileStem,
  type KeepsakeStyle,
} from '../keepsakes/dictionary';
import {
  nameExportedFiles,
  runInTemporaryDirectory,
  type ExportResult,
  type TransferOptions,
} from '../temporaryFiles';
import { openArchivePart, type ArchivePart } from './archivePart';
import { nameAvatar, nameDraft, nameWordMedia, type NamedMedia } from './mediaPaths';
import type { ZipLimits } from './zipLimits';

// Below `ZIP_LIMITS` by enough for a part's last page, manifest, avatar and central directory.
const PART_LIMITS: ZipLimits = { maxByteCount: 4_000_000_000, maxEntryCount: 65_000 };

interface ArchiveOptions extends TransferOptions {
  style: KeepsakeStyle;
  partLimits?: ZipLimits;
}

async function findExistingMedia(
  { documents }: Journal,
  candidates: NamedMedia[],
): Promise<{ media: NamedMedia[]; byteCount: number }> {
  const existing = { media: [] as NamedMedia[], byteCount: 0 };
  for (const candidate of candidates) {
    const info = await documents.getInfo(getMediaPath(candidate));
    if (info) existing.media.push(candidate);
    existing.byteCount += info?.byteCount ?? 0;
  }
  return existing;
}

/** Writes the profile to one ZIP in the cache, or to several that each import alone. */
export function exportArchive(
  journal: Journal,
  profileId: string,
  { style, signal, onProgress, partLimits = PART_LIMITS }: ArchiveOptions,
): Promise<ExportResult> {
  return runInTemporaryDirectory(journal, 'archive', async (directory) => {
    const profile = await journal.database.read((session) => requireProfile(session, profileId));
    // Drafts are listed first, so that one which is named meanwhile is still exported.
    const drafts = await listDrafts(journal, profileId);
    const wordIds = await listWordIds(journal, profileId, { includesDeleted: true });
    const avatars = profile.avatarMediaId ? [nameAvatar(profile.avatarMediaId, profile.name)] : [];
    const [avatar] = (await findExistingMedia(journal, avatars)).media;
    const yieldIfDue = createYielder(signal);
    const labelDate = createDateLabeler(profile, style);
    const context = { journal, profile, avatar, style, labelDate, yieldIfDue };
    const partPaths: string[] = [];
    let missingFileCount = avatar ? 0 : avatars.length;
    let itemCount = 0;

    function openNextPart(): Promise<ArchivePart> {
      const path = `${directory}/${partPaths.length}.zip`;
      partPaths.push(path);
      return openArchivePart(context, path, partPaths.length);
    }

    let part = await openNextPart();

    /** Starts another part unless this one can take `candidates`, and returns those that exist. */
    async function reserveCapacity(candidates: NamedMedia[]): Promise<NamedMedia[]> {
      onProgress?.(itemCount / (wordIds.length + drafts.length));
      itemCount += 1;
      await yieldIfDue();
      const { media, byteCount } = await findExistingMedia(journal, candidates);
      missingFileCount += candidates.length - media.length;
      if (!part.hasCapacityFor({ byteCount, entryCount: media.length }, partLimits)) {
        await part.finish(false);
        part = await openNextPart();
      }
      return media;
    }

    try {
      await forEachWordBundle(journal, { profileId, wordIds }, async (bundle) => {
        const media = await reserveCapacity(nameWordMedia(bundle));
        await part.addWord(bundle, media);
      });
      for (const draft of drafts) {
        const media = await reserveCapacity([nameDraft(draft)]);
        if (media.length > 0) await part.addDraft(draft, media);
      }
      await part.finish(true);
    } finally {
      await part.close();
    }
    const stem = getKeepsakeFileStem(profile, `words ${getToday(journal)}`);
    const files = await nameExportedFiles(journal, partPaths, { stem, type: 'zip' });
    return { files, missingFileCount };
  });
}
