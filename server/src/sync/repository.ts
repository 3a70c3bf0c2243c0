import { and, count, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { PgInsert } from 'drizzle-orm/pg-core';
import { defineQuery, getOnlyRow, matchAnyId, type Executor } from '../database/client.js';
import { changeReceipts, profiles, records } from '../database/schema.js';
import type { SyncRecord } from './recordSchemas.js';
import type { StoredRecord } from './storedRecord.js';

export type Receipt = Omit<typeof changeReceipts.$inferSelect, 'profileId'>;

const profileIdParameter = sql.placeholder('profileId');
const idsParameter = sql.placeholder('ids');
const matchesProfile = eq(records.profileId, profileIdParameter);

const selectRootIds = defineQuery((executor) =>
  executor
    .select({ rootId: records.rootId })
    .from(records)
    .where(and(matchesProfile, matchAnyId(records.id, idsParameter))),
);

const selectRecordsByRoot = defineQuery((executor) => {
  const { entity, rootId, data, mergeState } = records;
  return executor
    .select({ entity, rootId, data, mergeState })
    .from(records)
    .where(and(matchesProfile, matchAnyId(rootId, idsParameter)));
});

const selectRecordsAfterRevision = defineQuery((executor) => {
  const { rootId, revision, data } = records;
  return executor
    .select({ rootId, revision, data })
    .from(records)
    .where(and(matchesProfile, gt(revision, sql.placeholder('revision'))))
    .orderBy(revision)
    .limit(sql.placeholder('limit'));
});

const selectReceipts = defineQuery((executor) => {
  const { profileId, changeId, status } = changeReceipts;
  return executor
    .select({ changeId, status })
    .from(changeReceipts)
    .where(and(eq(profileId, profileIdParameter), matchAnyId(changeId, idsParameter)));
});

function buildRecordInsert(executor: Executor): PgInsert<typeof records> {
  const rowCount = sql.placeholder('rowCount');
  const head = executor.$with('head').as(
    executor
      .update(profiles)
      .set({
        revision: sql`${profiles.revision} + ${rowCount}`,
        storageBytes: sql`${profiles.storageBytes} + ${sql.placeholder('addedBytes')}`,
        changedAt: sql`${sql.placeholder('now')}`,
      })
      .where(eq(profiles.id, profileIdParameter))
      .returning({ id: profiles.id, revision: profiles.revision }),
  );
  return executor
    .with(head)
    .insert(records)
    .select(
      sql`select head.id, input.id, entity, "rootId", head.revision - ${rowCount} + 1 + index,
        data, "mergeState", "deletedAt"
      from head, json_to_recordset(${sql.placeholder('rows')}) as input(
        index integer, id uuid, entity text, "rootId" uuid,
        data json, "mergeState" json, "deletedAt" bigint)`,
    )
    .$dynamic();
}

const insertRecords = defineQuery(buildRecordInsert, 'insert_records');

const upsertRecords = defineQuery(
  (executor) =>
    buildRecordInsert(executor).onConflictDoUpdate({
      target: [records.profileId, records.id, records.entity],
      set: {
        revision: sql`excluded.revision`,
        data: sql`excluded.data`,
        mergeState: sql`excluded.merge_state`,
        deletedAt: sql`excluded.deleted_at`,
      },
    }),
  'upsert_records',
);

const insertReceiptRows = defineQuery(
  (executor) =>
    executor
      .insert(changeReceipts)
      .select(
        sql`select ${profileIdParameter}::uuid, "changeId", status
        from json_to_recordset(${sql.placeholder('rows')}) as input("changeId" uuid, status text)`,
      )
      .onConflictDoNothing(),
  'insert_receipts',
);

/** Returns the root ids of those of the records that exist. */
export async function listRootIds(
  executor: Executor,
  profileId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  return (await selectRootIds(executor, { profileId, ids })).map(({ rootId }) => rootId);
}

export async function listRecordsByRoot(
  executor: Executor,
  profileId: string,
  rootIds: string[],
): Promise<StoredRecord[]> {
  return rootIds.length === 0 ? [] : selectRecordsByRoot(executor, { profileId, ids: rootIds });
}

export function listRecordsAfterRevision(
  executor: Executor,
  profileId: string,
  revision: number,
  limit: number,
): Promise<{ rootId: string; revision: number; data: SyncRecord }[]> {
  return selectRecordsAfterRevision(executor, { profileId, revision, limit });
}

/**
 * Stores records under the profile's next revisions, in one statement. The caller holds the
 * profile's lock, so revisions commit in order and no cursor skips one.
 */
export async function writeRecords(
  transaction: Executor,
  profileId: string,
  storedRecords: StoredRecord[],
  { now, addedBytes = 0, areAllNew }: { now: number; addedBytes?: number; areAllNew?: boolean },
): Promise<void> {
  if (storedRecords.length === 0) return;
  const rows = storedRecords.map(({ entity, rootId, data, mergeState }, index) => ({
    index,
    id: data.id,
    entity,
    rootId,
    data,
    mergeState,
    deletedAt: 'deletedAt' in data ? data.deletedAt : null,
  }));
  const values = { profileId, now, addedBytes, rowCount: rows.length, rows: JSON.stringify(rows) };
  // Conflict handling adds a fifth to the cost of a first upload's insert.
  await (areAllNew ? insertRecords : upsertRecords)(transaction, values);
}

export async function deleteEvents(
  executor: Executor,
  profileId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const isEvent = eq(records.entity, 'historyEvent');
  await executor
    .delete(records)
    .where(and(eq(records.profileId, profileId), matchAnyId(records.id, ids), isEvent));
}

export async function listReceipts(
  executor: Executor,
  profileId: string,
  changeIds: string[],
): Promise<Receipt[]> {
  return changeIds.length === 0 ? [] : selectReceipts(executor, { profileId, ids: changeIds });
}

export async function insertReceipts(
  executor: Executor,
  profileId: string,
  receipts: Receipt[],
): Promise<void> {
  if (receipts.length === 0) return;
  await insertReceiptRows(executor, { profileId, rows: JSON.stringify(receipts) });
}

/** Counts the words that are neither deleted nor purged, across an account's profiles. */
export async function countLiveWords(executor: Executor, accountId: string): Promise<number> {
  const rows = await executor
    .select({ wordCount: count() })
    .from(records)
    .innerJoin(profiles, eq(profiles.id, records.profileId))
    .where(
      and(
        eq(profiles.accountId, accountId),
        eq(records.entity, 'word'),
        isNull(records.deletedAt),
        sql`${records.data}->>'entity' = 'word'`,
      ),
    );
  return getOnlyRow(rows).wordCount;
}

/** Returns, per profile, the words that hold a record deleted at or before `deletedBefore`. */
export function listExpiredRootIds(
  executor: Executor,
  deletedBefore: number,
): Promise<{ profileId: string; rootIds: string[] }[]> {
  return executor
    .select({
      profileId: records.profileId,
      rootIds: sql<string[]>`array_agg(distinct ${records.rootId})`,
    })
    .from(records)
    .where(lte(records.deletedAt, deletedBefore))
    .groupBy(records.profileId);
}
