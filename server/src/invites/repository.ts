import { eq } from 'drizzle-orm';
import type { Executor } from '../database/client.js';
import { members } from '../database/schema.js';
import type { Member } from '../members/repository.js';

export async function findInvite(
  executor: Executor,
  inviteCodeHash: string,
): Promise<Member | undefined> {
  const [member] = await executor
    .select()
    .from(members)
    .where(eq(members.inviteCodeHash, inviteCodeHash));
  return member;
}

export async function insertInviteIfMissing(
  executor: Executor,
  invite: Pick<Member, 'profileId' | 'displayName' | 'inviteCodeHash' | 'inviteExpiresAt'>,
): Promise<void> {
  await executor
    .insert(members)
    .values({ ...invite, status: 'invited' })
    .onConflictDoNothing();
}
