import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { MemberSummary } from '@/domain/syncTypes';

import type { Journal } from '../Journal';
import { members, syncedProfiles } from '../schema';

/** Returns the owner, then accepted members, then open invites. Removed members are left out. */
export function listMembers(journal: Journal, profileId: string): Promise<MemberSummary[]> {
  const isSelf = sql`${members.id} is ${syncedProfiles.authorId}`.mapWith(Boolean);
  return journal.database.read((session) =>
    session
      .select({ ...getTableColumns(members), isSelf })
      .from(members)
      .innerJoin(syncedProfiles, eq(syncedProfiles.profileId, members.profileId))
      .where(and(eq(members.profileId, profileId), ne(members.status, 'removed')))
      .orderBy(ne(members.role, 'owner'), members.status, members.displayName, members.id),
  );
}

/** Fills an empty `authorName` preference from this phone's member record, as after a recovery. */
export async function restoreAuthorName(journal: Journal, profileId: string): Promise<void> {
  if (journal.preferences.getState().authorName) return;
  const ownMember = (await listMembers(journal, profileId)).find(({ isSelf }) => isSelf);
  if (ownMember?.displayName)
    await journal.preferences.update({ authorName: ownMember.displayName });
}

/** Shows the result of a request at once, ahead of the pull that carries it. */
export async function saveMember(
  journal: Journal,
  member: typeof members.$inferInsert,
): Promise<void> {
  await journal.database.write((session) =>
    session
      .insert(members)
      .values(member)
      .onConflictDoUpdate({
        target: [members.profileId, members.id],
        set: { status: member.status },
      }),
  );
}
