import type { Caller } from '../access/repository.js';
import { authorizeRead } from '../access/service.js';
import type { Context } from '../context.js';
import { MAX_PULL_RECORD_COUNT } from '../limits.js';
import { formatCursor, parseCursor } from './cursor.js';
import type { SyncRecord } from './recordSchemas.js';
import { listRecordsAfterRevision } from './repository.js';
import type { PullQuery, PullResponse } from './schemas.js';
import { getRemainingWordCount } from './wordLimit.js';

/** A word's records repeat its ids and text, so they compress best when adjacent. */
function groupByWord(rows: { rootId: string; data: SyncRecord }[]): SyncRecord[] {
  const recordsByRootId = new Map<string, SyncRecord[]>();
  for (const { rootId, data } of rows) {
    const group = recordsByRootId.get(rootId);
    if (group) group.push(data);
    else recordsByRootId.set(rootId, [data]);
  }
  return [...recordsByRootId.values()].flat();
}

export async function pullRecords(
  context: Context,
  caller: Caller,
  { profileId, since, limit = MAX_PULL_RECORD_COUNT }: PullQuery,
): Promise<PullResponse> {
  const profile = await authorizeRead(context, caller, profileId);
  const sinceRevision = parseCursor(profile, since);
  const rows = await listRecordsAfterRevision(
    context.database,
    profileId,
    sinceRevision,
    limit + 1,
  );
  const page = rows.slice(0, limit);
  const remainingWordCount = await getRemainingWordCount(context.database, caller);
  return {
    records: groupByWord(page),
    cursor: formatCursor(profile, page.at(-1)?.revision ?? sinceRevision),
    hasMore: rows.length > limit,
    remainingWordCount: remainingWordCount === Infinity ? null : Math.max(0, remainingWordCount),
  };
}
