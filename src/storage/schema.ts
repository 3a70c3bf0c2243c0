import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ChangeOperation, SyncEntity } from '@/domain/changes';
import type { AccountState, StopReason, SyncConsent } from '@/domain/syncTypes';
import type {
  HistoryEventType,
  MediaKind,
  MemberRole,
  MemberStatus,
  ProfileColor,
  Recording,
} from '@/domain/types';

const isLive = sql`deleted_at is null`;
const isDeleted = sql`deleted_at is not null`;

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  birthDate: text('birth_date'),
  color: text('color').$type<ProfileColor>().notNull(),
  avatarMediaId: text('avatar_media_id'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  /** Live words. Triggers maintain it, so that no screen counts rows. */
  wordCount: integer('word_count').notNull().default(0),
  role: text('role').$type<MemberRole>().notNull().default('owner'),
  syncConsent: text('sync_consent').$type<SyncConsent>(),
  /** Here and in `words` and `versions`: `updatedAt` without the unsent changes. */
  serverUpdatedAt: integer('server_updated_at'),
});

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column type.
const createProfileIdColumn = () =>
  text('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const words = sqliteTable(
  'words',
  {
    id: text('id').primaryKey(),
    profileId: createProfileIdColumn(),
    correctWord: text('correct_word').notNull(),
    meaning: text('meaning'),
    photoMediaId: text('photo_media_id'),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deletedAt: integer('deleted_at'),
    serverUpdatedAt: integer('server_updated_at'),
    /** An edit from this device lost a merge. */
    hasConflict: integer('has_conflict', { mode: 'boolean' }).notNull().default(false),
    // SQLite folds only ASCII, so `normalizeWord` computes these two keys.
    normalizedKey: text('normalized_key').notNull(),
    meaningKey: text('meaning_key').notNull(),
    // `refreshWordSummaries` derives the remaining columns from the live versions.
    currentVersionId: text('current_version_id'),
    firstHeardOn: text('first_heard_on').notNull().default(''),
    versionCount: integer('version_count').notNull().default(0),
    searchText: text('search_text').notNull().default(''),
  },
  (table) => [
    index('words_by_profile').on(table.profileId, table.normalizedKey, table.id),
    index('words_by_first_heard_on')
      .on(table.profileId, table.firstHeardOn, table.createdAt, table.id)
      .where(isLive),
    index('words_by_version_count')
      .on(table.profileId, table.versionCount, table.firstHeardOn, table.id)
      .where(isLive),
    index('words_by_search_text').on(table.profileId, table.searchText),
    index('words_by_deleted_at').on(table.deletedAt).where(isDeleted),
    index('words_by_photo')
      .on(table.photoMediaId)
      .where(sql`photo_media_id is not null`),
  ],
);

// `wordId` has no foreign key here or in `historyEvents`: a pulled page may precede the word's.
export const versions = sqliteTable(
  'versions',
  {
    id: text('id').primaryKey(),
    profileId: createProfileIdColumn(),
    wordId: text('word_id').notNull(),
    childForm: text('child_form').notNull(),
    heardOn: text('heard_on').notNull(),
    audio: text('audio', { mode: 'json' }).$type<Recording>(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deletedAt: integer('deleted_at'),
    authorId: text('author_id'),
    authorName: text('author_name').notNull(),
    childFormKey: text('child_form_key').notNull(),
    audioMediaId: text('audio_media_id'),
    serverUpdatedAt: integer('server_updated_at'),
  },
  (table) => [
    index('versions_by_word').on(table.wordId),
    index('versions_by_heard_on').on(table.profileId, table.heardOn),
    index('versions_by_deleted_at').on(table.deletedAt).where(isDeleted),
    index('versions_by_audio')
      .on(table.audioMediaId)
      .where(sql`audio_media_id is not null`),
  ],
);

export const historyEvents = sqliteTable(
  'history_events',
  {
    id: text('id').primaryKey(),
    profileId: createProfileIdColumn(),
    wordId: text('word_id').notNull(),
    versionId: text('version_id'),
    type: text('type').$type<HistoryEventType>().notNull(),
    field: text('field'),
    oldValue: text('old_value'),
    newValue: text('new_value'),
    oldMediaId: text('old_media_id'),
    newMediaId: text('new_media_id'),
    at: integer('at').notNull(),
    authorId: text('author_id'),
    authorName: text('author_name').notNull(),
  },
  (table) => [
    index('history_events_by_word').on(table.profileId, table.wordId),
    index('history_events_by_old_media')
      .on(table.oldMediaId)
      .where(sql`old_media_id is not null`),
    index('history_events_by_new_media')
      .on(table.newMediaId)
      .where(sql`new_media_id is not null`),
  ],
);

export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  profileId: createProfileIdColumn(),
  audio: text('audio', { mode: 'json' }).$type<Recording>().notNull(),
  createdAt: integer('created_at').notNull(),
});

/** Ids of permanently deleted records, which an import must not reuse. */
export const tombstones = sqliteTable('tombstones', {
  id: text('id').primaryKey(),
  // Set once the server has confirmed the deletion, so that a restored server can be told again.
  profileId: text('profile_id'),
  entity: text('entity').$type<'word' | 'version'>(),
});

/** Files to delete once unreferenced. The row keeps an interrupted deletion from being undone. */
export const releasedMedia = sqliteTable('released_media', {
  mediaId: text('media_id').primaryKey(),
  kind: text('kind').$type<MediaKind>().notNull(),
  releasedAt: integer('released_at').notNull(),
});

/** The owner's account. It has at most one row; the token is in secure storage. */
export const syncAccount = sqliteTable('sync_account', {
  /** The account id, which is also the author id of the owner's entries. */
  authorId: text('author_id').primaryKey(),
  state: text('state').$type<AccountState>().notNull(),
  /** What this phone last told the server. Null when another phone holds the subscription. */
  reportedSubscription: text('reported_subscription').$type<'active' | 'ended'>(),
  isPhoneReviewNeeded: integer('is_phone_review_needed', { mode: 'boolean' })
    .notNull()
    .default(false),
});

/** One row for each profile that syncs. Writes to other profiles skip the outbox. */
export const syncedProfiles = sqliteTable('synced_profiles', {
  profileId: createProfileIdColumn().primaryKey(),
  /** The server's id for this device's user in the profile. Null until the account exists. */
  authorId: text('author_id'),
  cursor: text('cursor'),
  /** Why the server refused the profile, or null while it syncs. */
  stopReason: text('stop_reason').$type<StopReason>(),
  /** For a joined profile: the word count that its owner may reach there, or null for no limit. */
  maxWordCount: integer('max_word_count'),
  /** During a full upload: the last word id sent, or '' before the first. Otherwise null. */
  uploadedWordId: text('uploaded_word_id'),
  /** The full upload repairs a server that was restored from a backup. */
  isRestoring: integer('is_restoring', { mode: 'boolean' }).notNull().default(false),
});

/** Deleted profiles that synced. An owner's row stays, in case a server restore revives one. */
export const profileRemovals = sqliteTable('profile_removals', {
  profileId: text('profile_id').primaryKey(),
  role: text('role').$type<MemberRole>().notNull(),
  authorId: text('author_id').notNull(),
  isConfirmed: integer('is_confirmed', { mode: 'boolean' }).notNull().default(false),
});

export const members = sqliteTable(
  'members',
  {
    id: text('id').notNull(),
    profileId: createProfileIdColumn(),
    displayName: text('display_name').notNull(),
    role: text('role').$type<MemberRole>().notNull(),
    status: text('status').$type<MemberStatus>().notNull(),
    inviteExpiresAt: integer('invite_expires_at'),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.id] })],
);

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull(),
    profileId: createProfileIdColumn(),
    wordId: text('word_id'),
    entity: text('entity').$type<SyncEntity>().notNull(),
    recordId: text('record_id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    action: text('action', { mode: 'json' }).$type<ChangeOperation>().notNull(),
    rejectionCode: text('rejection_code'),
    isRejectionDismissed: integer('is_rejection_dismissed', { mode: 'boolean' })
      .notNull()
      .default(false),
  },
  (table) => [index('outbox_by_word').on(table.profileId, table.wordId)],
);

/** Referenced files that only this device (`upload`) or only others (`download`) may hold. */
export const mediaTransfers = sqliteTable(
  'media_transfers',
  {
    profileId: createProfileIdColumn(),
    mediaId: text('media_id').notNull(),
    kind: text('kind').$type<MediaKind>().notNull(),
    wordId: text('word_id'),
    direction: text('direction').$type<'upload' | 'download'>().notNull(),
    failureCount: integer('failure_count').notNull().default(0),
    rejectionCode: text('rejection_code'),
  },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.profileId] }),
    index('media_uploads_by_word')
      .on(table.wordId)
      .where(sql`direction = 'upload'`),
  ],
);

/** The files that the server holds. */
export const serverMedia = sqliteTable(
  'server_media',
  { profileId: createProfileIdColumn(), mediaId: text('media_id').notNull() },
  (table) => [primaryKey({ columns: [table.profileId, table.mediaId] })],
);
