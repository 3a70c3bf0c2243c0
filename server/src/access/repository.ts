import { eq, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../database/client.js';
import { accounts, members, profiles, sessions } from '../database/schema.js';
import type { Member } from '../members/repository.js';

/** A session, with the state of its account and member. */
export interface Caller {
  tokenHash: string;
  sessionId: string;
  lastSeenAt: number;
  accountId: string;
  syncAllowedUntil: number;
  unlimitedWords: boolean;
  accountStorageBytes: number;
  /** Null for the owner. */
  memberId: string | null;
  memberProfileId: string | null;
  memberStatus: Member['status'] | null;
  memberName: string | null;
}

const selectCaller = defineQuery(
  (executor) =>
    executor
      .select({
        tokenHash: sessions.tokenHash,
        sessionId: sessions.id,
        lastSeenAt: sessions.lastSeenAt,
        accountId: sessions.accountId,
        syncAllowedUntil: accounts.syncAllowedUntil,
        unlimitedWords: accounts.unlimitedWords,
        accountStorageBytes: sql`(
        select coalesce(sum(${profiles.storageBytes}), 0) from ${profiles}
        where ${profiles.accountId} = ${accounts.id})`.mapWith(Number),
        memberId: sessions.memberId,
        memberProfileId: sessions.profileId,
        memberStatus: members.status,
        memberName: members.displayName,
      })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .leftJoin(members, eq(members.id, sessions.memberId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
  'select_caller',
);

export async function findCaller(
  executor: Executor,
  tokenHash: string,
): Promise<Caller | undefined> {
  return (await selectCaller(executor, { tokenHash }))[0];
}
