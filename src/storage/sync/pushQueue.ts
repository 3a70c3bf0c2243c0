import { and, eq, isNull, sql } from 'drizzle-orm';

import type { ChangeResult, IdentifiedChange } from '@/domain/changes';

import { isAmong } from '../database/bulk';
import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { outbox, profiles, syncedProfiles, versions, words } from '../schema';

export interface PushOutcome {
  changes: IdentifiedChange[];
  /** In the order of `changes`. */
  results: ChangeResult[];
  /** Differs from the stored cursor when the server lets the next pull skip these changes. */
  cursor: string | null;
}

export const changeColumns = {
  id: outbox.id,
  entity: outbox.entity,
  recordId: outbox.recordId,
  wordId: outbox.wordId,
  updatedAt: outbox.updatedAt,
  action: outbox.action,
};

const EDITABLE_TABLES = [
  ['profile', profiles],
  ['word', words],
  ['version', versions],
] as const;

/** Returns the oldest changes that the server has not rejected. */
export function listSendableChanges(
  journal: Journal,
  profileId: string,
  maxCount: number,
): Promise<IdentifiedChange[]> {
  return journal.database.read((session) =>
    session
      .select(changeColumns)
      .from(outbox)
      .where(and(eq(sql`+${outbox.profileId}`, profileId), isNull(outbox.rejectionCode)))
      .orderBy(outbox.sequence)
      .limit(maxCount),
  );
}

async function updateServerTimestamps(
  session: Session,
  appliedChanges: IdentifiedChange[],
): Promise<void> {
  for (const [entity, table] of EDITABLE_TABLES) {
    const entries = appliedChanges
      .filter((change) => change.entity === entity)
      .map(({ recordId, updatedAt }) => [recordId, updatedAt] as const);
    if (entries.length === 0) continue;
    await session.run(sql`
      update ${table} set server_updated_at = applied.value
      from json_each(${JSON.stringify(Object.fromEntries(entries))}) applied
      where ${table.id} = applied.key
    `);
  }
}

/** The rejected change of a record that this device has purged cannot be retried. */
function deleteObsoleteRejections(session: Session): PromiseLike<unknown> {
  return session.run(sql`
    delete from outbox where rejection_code is not null and entity != 'profile'
      and record_id not in (select id from words)
      and record_id not in (select id from versions)
      and record_id not in (select id from history_events)
  `);
}

/** Drops the answered changes and keeps the rejected ones. Changes queued meanwhile stay. */
export function storePushOutcome(
  journal: Journal,
  profileId: string,
  { changes, results, cursor }: PushOutcome,
): Promise<void> {
  const listChanges = (status: ChangeResult['status']): IdentifiedChange[] =>
    changes.filter((_, index) => results[index]?.status === status);
  const appliedChanges = listChanges('applied');
  const supersededChanges = listChanges('superseded');
  const conflictWordIds = supersededChanges.flatMap(({ action, wordId }) =>
    action.operation === 'upsert' && wordId !== null ? wordId : [],
  );
  const rejections = results.flatMap((result, index) =>
    result.status === 'rejected' ? [[changes[index]?.id, result.code]] : [],
  );

  return journal.database.write(async (session) => {
    const acknowledgedIds = [...appliedChanges, ...supersededChanges].map(({ id }) => id);
    await session.delete(outbox).where(isAmong(outbox.id, acknowledgedIds));
    await updateServerTimestamps(session, appliedChanges);
    await session
      .update(syncedProfiles)
      .set({ cursor })
      .where(eq(syncedProfiles.profileId, profileId));
    if (conflictWordIds.length > 0) {
      await session
        .update(words)
        .set({ hasConflict: true })
        .where(isAmong(words.id, conflictWordIds));
    }
    if (rejections.length > 0) {
      await session.run(sql`
        update outbox set rejection_code = rejection.value
        from json_each(${JSON.stringify(Object.fromEntries(rejections))}) rejection
        where outbox.id = rejection.key
      `);
    }
    if (rejections.length > 0 || changes.some(({ action }) => action.operation === 'purge')) {
      await deleteObsoleteRejections(session);
    }
  });
}
