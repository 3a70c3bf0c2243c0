import { and, eq, lt, sql } from 'drizzle-orm';
import { defineQuery, type Executor } from '../database/client.js';
import { changeReceipts, media, members, profiles, records } from '../database/schema.js';

export type Profile = typeof profiles.$inferSelect;

const matchesId = eq(profiles.id, sql.placeholder('id'));
const selectProfile = defineQuery(
  (executor) => executor.select().from(profiles).where(matchesId),
  'select_profile',
);
const selectProfileForUpdate = defineQuery(
  (executor) => executor.select().from(profiles).where(matchesId).for('no key update'),
  'select_profile_for_update',
);

export async function findProfile(executor: Executor, id: string): Promise<Profile | undefined> {
  return (await selectProfile(executor, { id }))[0];
}

export async function lockProfile(transaction: Executor, id: string): Promise<Profile | undefined> {
  return (await selectProfileForUpdate(transaction, { id }))[0];
}

export async function lockAccountProfiles(transaction: Executor, accountId: string): Promise<void> {
  await transaction
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.accountId, accountId))
    .for('no key update');
}

export async function insertProfileIfMissing(
  executor: Executor,
  id: string,
  accountId: string,
): Promise<void> {
  await executor.insert(profiles).values({ id, accountId }).onConflictDoNothing();
}

export async function updateProfile(
  executor: Executor,
  id: string,
  values: Partial<Pick<Profile, 'ownerName' | 'wasRestored' | 'mediaCheckedAt'>>,
): Promise<void> {
  await executor.update(profiles).set(values).where(eq(profiles.id, id));
}

export function listAccountProfiles(
  executor: Executor,
  accountId: string,
): Promise<{ id: string; isDeleted: boolean; name: string | null }[]> {
  return executor
    .select({
      id: profiles.id,
      isDeleted: profiles.isDeleted,
      name: sql<string | null>`${records.data}->>'name'`,
    })
    .from(profiles)
    .leftJoin(
      records,
      and(
        eq(records.profileId, profiles.id),
        eq(records.id, profiles.id),
        eq(records.entity, 'profile'),
      ),
    )
    .where(eq(profiles.accountId, accountId))
    .orderBy(profiles.id);
}

/** Returns the profiles whose files were last checked less than `delayMs` after their last write. */
export async function listProfileIdsWithUncheckedMedia(
  executor: Executor,
  delayMs: number,
): Promise<string[]> {
  const rows = await executor
    .select({ id: profiles.id })
    .from(profiles)
    .where(lt(profiles.mediaCheckedAt, sql`${profiles.changedAt} + ${delayMs}`));
  return rows.map(({ id }) => id);
}

export async function deleteProfileContent(transaction: Executor, id: string): Promise<void> {
  for (const table of [records, changeReceipts, media, members]) {
    await transaction.delete(table).where(eq(table.profileId, id));
  }
  await transaction
    .update(profiles)
    .set({ isDeleted: true, ownerName: '', storageBytes: 0 })
    .where(eq(profiles.id, id));
}

export async function replaceAllEpochs(executor: Executor): Promise<void> {
  await executor.update(profiles).set({ epoch: sql`gen_random_uuid()`, wasRestored: true });
}
