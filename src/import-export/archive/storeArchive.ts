import { listMediaReferences, type MediaReference } from '@/domain/media';
import { pickChangedFields } from '@/domain/pickChangedFields';
import type { Profile } from '@/domain/types';
import { insertUnusedDrafts, selectWordBundles, storeProfile } from '@/storage/archiveRecords';
import type { Session } from '@/storage/database/Database';
import type { Journal } from '@/storage/Journal';
import { enqueueProfileEdit, enqueueWork } from '@/storage/outbox';
import { findProfile } from '@/storage/profileQueries';
import { applyWordChanges } from '@/storage/wordChanges';

import { localizeWords, shiftMediaId, shiftRecording, type TargetProfile } from './localizeWords';
import type { Manifest, ManifestPage } from './manifest';
import { mergeWord, type WordMerge } from './mergeWord';

export interface ImportCounts {
  addedWordCount: number;
  /** Words of this device that gained a version or a later edit. */
  updatedWordCount: number;
  addedDraftCount: number;
  /** Words and versions of the archive that stay in Recently deleted. */
  keptDeletedCount: number;
}

/** Creates the profile, or applies the archive's if it is newer. Returns a replaced avatar. */
export async function storeArchivedProfile(
  journal: Journal,
  session: Session,
  { profileId, idOffset }: TargetProfile,
  archivedProfile: Manifest['profile'],
): Promise<MediaReference[]> {
  const avatarMediaId = shiftMediaId(archivedProfile.avatarMediaId, idOffset);
  const profile: Profile = { ...archivedProfile, id: profileId, avatarMediaId };
  const stored = await findProfile(session, profileId);
  // The server refuses a member's changes to the profile record.
  if (stored && (stored.role === 'editor' || stored.updatedAt >= profile.updatedAt)) return [];
  await storeProfile(session, profile);
  if (!stored) return [];

  const { name, birthDate, color } = profile;
  const fields = pickChangedFields<Profile>(stored, { name, birthDate, color, avatarMediaId });
  if (Object.keys(fields).length === 0) return [];
  await enqueueProfileEdit(journal, session, profile, fields);
  return listMediaReferences({ profiles: [stored] });
}

function isWordUpdated({ created, edits }: WordMerge): boolean {
  return created.words.length === 0 && created.versions.length + edits.length > 0;
}

/** Merges one page into the profile. It checks no limit: a restore is never blocked. */
export async function storeManifestPage(
  journal: Journal,
  session: Session,
  target: TargetProfile,
  page: ManifestPage,
): Promise<ImportCounts> {
  const { profileId, idOffset } = target;
  const bundles = await localizeWords(session, target, page.words);
  const wordIds = bundles.map(({ word }) => word.id);
  const storedBundles = await selectWordBundles(session, profileId, wordIds);
  const storedBundlesById = new Map(storedBundles.map((bundle) => [bundle.word.id, bundle]));
  const merges = bundles.map((bundle) => mergeWord(bundle, storedBundlesById.get(bundle.word.id)));

  const created = {
    words: merges.flatMap((merge) => merge.created.words),
    versions: merges.flatMap((merge) => merge.created.versions),
    historyEvents: merges.flatMap((merge) => merge.created.historyEvents),
  };
  const updated = {
    words: merges.flatMap((merge) => merge.updated.words),
    versions: merges.flatMap((merge) => merge.updated.versions),
  };
  const edits = merges.flatMap((merge) => merge.edits);
  await applyWordChanges(journal, session, profileId, { created, updated, edits });
  // Unlike an edit, an import also introduces the files that History shows as replaced.
  await enqueueWork(journal, session, profileId, () => ({
    changes: [],
    media: listMediaReferences({ ...updated, historyEvents: created.historyEvents }),
  }));

  const drafts = page.drafts.map((draft) => {
    const audio = shiftRecording(draft.audio, idOffset);
    return { id: audio.mediaId, profileId, audio, createdAt: draft.createdAt };
  });
  return {
    addedWordCount: created.words.filter(({ deletedAt }) => deletedAt === null).length,
    updatedWordCount: merges.filter(isWordUpdated).length,
    addedDraftCount: await insertUnusedDrafts(session, drafts),
    keptDeletedCount: merges.reduce((count, merge) => count + merge.keptDeletedCount, 0),
  };
}
