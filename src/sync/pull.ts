import type { PulledRecords } from '@/domain/syncTypes';
import { yieldToEventLoop } from '@/domain/yieldToEventLoop';
import { restoreAuthorName } from '@/storage/sync/members';
import { storePulledPage } from '@/storage/sync/pulledPage';

import { sendRequest, type Schemas } from './api';
import { markRejectionHandled } from './markRejectionHandled';
import type { SyncContext } from './SyncContext';
import type { ProfileSession } from './syncState';

/** The compressed size of a full page. */
const PAGE_BYTE_COUNT = 200_000;

function groupRecords(profileId: string, records: Schemas['SyncRecord'][]): PulledRecords {
  const groups: PulledRecords = {
    profiles: [],
    words: [],
    versions: [],
    historyEvents: [],
    members: [],
    mediaIds: [],
    purgedIds: { word: [], version: [], media: [] },
  };
  for (const record of records) {
    switch (record.entity) {
      case 'profile': {
        const { name, birthDate, color, avatarMediaId, createdAt, updatedAt } = record;
        const fields = { name, birthDate, color, avatarMediaId, createdAt, updatedAt };
        groups.profiles.push({ ...fields, id: profileId, serverUpdatedAt: updatedAt });
        break;
      }
      case 'word':
        groups.words.push({ ...record, profileId, serverUpdatedAt: record.updatedAt });
        break;
      case 'version':
        groups.versions.push({ ...record, profileId, serverUpdatedAt: record.updatedAt });
        break;
      case 'historyEvent':
        groups.historyEvents.push({ ...record, profileId });
        break;
      case 'member':
        groups.members.push({ ...record, profileId });
        break;
      case 'media':
        groups.mediaIds.push(record.id);
        break;
      case 'tombstone':
        groups.purgedIds[record.purgedEntity].push(record.id);
    }
  }
  return groups;
}

/** Pulls every page after `cursor` and returns the number of records. */
export async function pullRecords(
  context: SyncContext,
  { profile, token }: ProfileSession,
  cursor: string | null,
): Promise<number> {
  const { profileId } = profile;
  async function fetchPage(since: string | null): Promise<Schemas['PullResponse']> {
    const params = { query: { profileId, since: since ?? undefined } };
    const { data } = await sendRequest(
      context,
      token,
      (client) => client.GET('/sync/pull', { params }),
      PAGE_BYTE_COUNT,
    );
    return data;
  }

  let page = await fetchPage(cursor);
  const hasWordLimit = (page.remainingWordCount ?? profile.maxWordCount) !== null;
  // Every write makes the screens read again, so an empty answer is not stored.
  if (page.cursor === cursor && !hasWordLimit && profile.stopReason === null) return 0;

  let recordCount = 0;
  for (;;) {
    // The next page downloads while this one is stored.
    const nextPage = page.hasMore ? markRejectionHandled(fetchPage(page.cursor)) : null;
    if (nextPage) await yieldToEventLoop();
    const records = groupRecords(profileId, page.records);
    await storePulledPage(context.journal, profileId, { ...page, records });
    recordCount += page.records.length;
    if (!nextPage) break;
    context.reportProgress({ step: 'download', completedCount: recordCount, totalCount: null });
    page = await nextPage;
  }
  if (cursor === null) await restoreAuthorName(context.journal, profileId);
  return recordCount;
}
