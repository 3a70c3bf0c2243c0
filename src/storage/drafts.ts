import { desc, eq } from 'drizzle-orm';

import type { Draft, Recording, Timestamp } from '@/domain/types';

import type { Journal } from './Journal';
import { writeAndReleaseMedia } from './mediaFiles';
import { drafts } from './schema';

/** Stores a draft for a file that `storeMediaFile` has put in place. Safe to repeat. */
export async function createDraft(
  journal: Journal,
  profileId: string,
  audio: Recording,
  createdAt: Timestamp = journal.clock.getTime(),
): Promise<Draft> {
  const draft = { id: audio.mediaId, profileId, audio, createdAt };
  await journal.database.write((session) =>
    session.insert(drafts).values(draft).onConflictDoNothing(),
  );
  return draft;
}

/** Replaces the recording's trim range. */
export async function updateDraft(journal: Journal, audio: Recording): Promise<void> {
  await journal.database.write((session) =>
    session.update(drafts).set({ audio }).where(eq(drafts.id, audio.mediaId)),
  );
}

export async function getDraft(journal: Journal, draftId: string): Promise<Draft | null> {
  const draft = await journal.database.read((session) =>
    session.select().from(drafts).where(eq(drafts.id, draftId)).get(),
  );
  return draft ?? null;
}

/** Returns the profile's drafts, newest first. */
export function listDrafts(journal: Journal, profileId: string): Promise<Draft[]> {
  return journal.database.read((session) =>
    session
      .select()
      .from(drafts)
      .where(eq(drafts.profileId, profileId))
      .orderBy(desc(drafts.createdAt)),
  );
}

/** Deletes the draft, and its file unless a version uses it. */
export function discardDraft(journal: Journal, draftId: string): Promise<void> {
  return writeAndReleaseMedia(journal, async (session) => {
    await session.delete(drafts).where(eq(drafts.id, draftId));
    return [{ mediaId: draftId, kind: 'audio' }];
  });
}
