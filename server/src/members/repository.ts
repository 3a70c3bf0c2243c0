import { eq, ne } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/client.js';
import { members } from '../database/schema.js';

export type Member = typeof members.$inferSelect;

export async function findMember(executor: Executor, id: string): Promise<Member | undefined> {
  const [member] = await executor.select().from(members).where(eq(members.id, id));
  return member;
}

export async function updateMemberRow(
  executor: Executor,
  id: string,
  values: Partial<Pick<Member, 'displayName' | 'status' | 'clientSecretHash'>>,
): Promise<Member> {
  return getOnlyRow(
    await executor.update(members).set(values).where(eq(members.id, id)).returning(),
  );
}

/** Returns the members that were not removed before. */
export function markAllMembersRemoved(executor: Executor): Promise<Member[]> {
  return executor
    .update(members)
    .set({ status: 'removed' })
    .where(ne(members.status, 'removed'))
    .returning();
}
