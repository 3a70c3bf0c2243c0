import { eq } from 'drizzle-orm';

import type { Version } from '@/domain/types';
import type { ProfileSummary, WordDetails } from '@/domain/views';

import type { Journal } from './Journal';
import { getProfile } from './profileQueries';
import { versions } from './schema';
import { getWordDetails } from './wordQueries';

/** A live word with the profile that it belongs to. */
export interface WordContext {
  word: WordDetails;
  profile: ProfileSummary;
}

export interface VersionContext extends WordContext {
  version: Version;
}

/** Returns null for a word that is missing or deleted. */
export async function getWordContext(
  journal: Journal,
  wordId: string,
): Promise<WordContext | null> {
  const word = await getWordDetails(journal, wordId);
  const profile = word && (await getProfile(journal, word.profileId));
  return word && profile && { word, profile };
}

/** Returns null when the version or its word is missing or deleted. */
export async function getVersionContext(
  journal: Journal,
  versionId: string,
): Promise<VersionContext | null> {
  const row = await journal.database.read((session) =>
    session
      .select({ wordId: versions.wordId })
      .from(versions)
      .where(eq(versions.id, versionId))
      .get(),
  );
  const context = row && (await getWordContext(journal, row.wordId));
  const version = context?.word.versions.find(({ id }) => id === versionId);
  return context && version ? { ...context, version } : null;
}
