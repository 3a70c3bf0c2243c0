import { sql } from 'drizzle-orm';

import type { StopReason, SyncConsent } from '@/domain/syncTypes';
import type { MemberRole } from '@/domain/types';

import type { Journal } from '../Journal';
import type { profileRemovals, syncAccount } from '../schema';

export type SyncAccount = typeof syncAccount.$inferSelect;
export type ProfileRemoval = Omit<typeof profileRemovals.$inferSelect, 'isConfirmed'>;

export interface ProfileOverview {
  profileId: string;
  role: MemberRole;
  consent: SyncConsent | null;
  /** False for a local profile. The remaining fields are then null, false or zero. */
  isEnrolled: boolean;
  authorId: string | null;
  cursor: string | null;
  stopReason: StopReason | null;
  maxWordCount: number | null;
  uploadedWordId: string | null;
  isRestoring: boolean;
  hasSendableChanges: boolean;
  hasReadyTransfers: boolean;
  isStorageFull: boolean;
  waitingCount: number;
  rejectedCount: number;
  incomingFileCount: number;
  /** Files to upload or download. */
  transferCount: number;
}

/** Everything that decides what sync does next. */
export interface SyncOverview {
  account: SyncAccount | null;
  profiles: ProfileOverview[];
  removals: ProfileRemoval[];
}

/** For a `media_transfers` row `t`: the file can be sent or fetched now. */
export const IS_TRANSFER_READY = `t.rejection_code is null and (
  t.direction = 'upload'
  or exists (select 1 from server_media m where m.profile_id = t.profile_id and m.media_id = t.media_id)
)`;

const toJsonBoolean = (condition: string): string => `json(iif(${condition}, 'true', 'false'))`;

const CHANGES = 'outbox o where o.profile_id = p.id';
const TRANSFERS = 'media_transfers t where t.profile_id = p.id';
const REJECTIONS = `
  select word_id, rejection_code from ${CHANGES} and rejection_code is not null
  union all select word_id, rejection_code from ${TRANSFERS} and rejection_code is not null`;

// One statement, because it runs after every write and each statement crosses the native bridge.
const OVERVIEW_QUERY = sql.raw(`select json_object(
  'account', json((select json_object(
    'authorId', author_id, 'state', state, 'reportedSubscription', reported_subscription,
    'isPhoneReviewNeeded', ${toJsonBoolean('is_phone_review_needed')}
  ) from sync_account)),
  'removals', json((select json_group_array(
    json_object('profileId', profile_id, 'role', role, 'authorId', author_id)
  ) from profile_removals where not is_confirmed)),
  'profiles', json((select json_group_array(json_object(
    'profileId', p.id, 'role', p.role, 'consent', p.sync_consent,
    'isEnrolled', ${toJsonBoolean('s.profile_id is not null')},
    'authorId', s.author_id, 'cursor', s.cursor, 'stopReason', s.stop_reason,
    'maxWordCount', s.max_word_count, 'uploadedWordId', s.uploaded_word_id,
    'isRestoring', ${toJsonBoolean('s.is_restoring')},
    'hasSendableChanges', ${toJsonBoolean(`exists (select 1 from ${CHANGES} and rejection_code is null)`)},
    'hasReadyTransfers', ${toJsonBoolean(`exists (select 1 from ${TRANSFERS} and ${IS_TRANSFER_READY})`)},
    'isStorageFull', ${toJsonBoolean(`exists (select 1 from (${REJECTIONS}) where rejection_code = 'storage_full')`)},
    'rejectedCount', (select count(distinct coalesce(word_id, '')) from (${REJECTIONS})),
    'waitingCount', (select count(*) from (
      select word_id from ${CHANGES}
      union select word_id from ${TRANSFERS} and direction = 'upload'
      union select id from words where id > s.uploaded_word_id and +profile_id = p.id
    )),
    'incomingFileCount', (select count(*) from ${TRANSFERS} and direction = 'download'),
    'transferCount', (select count(*) from ${TRANSFERS})
  ) order by p.created_at, p.id) from profiles p left join synced_profiles s on s.profile_id = p.id))
)`);

export async function readSyncOverview(journal: Journal): Promise<SyncOverview> {
  const [json] = await journal.database.read((session) => session.get<[string]>(OVERVIEW_QUERY));
  return JSON.parse(json) as SyncOverview;
}
