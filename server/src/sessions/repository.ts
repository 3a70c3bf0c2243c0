import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/client.js';
import { sessions } from '../database/schema.js';

type Session = typeof sessions.$inferSelect;
export type NewSession = typeof sessions.$inferInsert;

function matchOwnerSessions(accountId: string): SQL | undefined {
  return and(eq(sessions.accountId, accountId), isNull(sessions.memberId));
}

export async function insertSession(executor: Executor, session: NewSession): Promise<Session> {
  return getOnlyRow(await executor.insert(sessions).values(session).returning());
}

export function listOwnerSessions(executor: Executor, accountId: string): Promise<Session[]> {
  return executor
    .select()
    .from(sessions)
    .where(matchOwnerSessions(accountId))
    .orderBy(sessions.createdAt);
}

export async function updateLastSeen(executor: Executor, id: string, now: number): Promise<void> {
  await executor.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, id));
}

/** Returns false if the account has no such session. */
export async function deleteOwnerSession(
  executor: Executor,
  accountId: string,
  id: string,
): Promise<boolean> {
  const result = await executor
    .delete(sessions)
    .where(and(matchOwnerSessions(accountId), eq(sessions.id, id)));
  return result.rowCount === 1;
}

export async function deleteAllEditorSessions(executor: Executor): Promise<void> {
  await executor.delete(sessions).where(isNotNull(sessions.memberId));
}
