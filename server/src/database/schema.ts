import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { SyncRecord } from '../sync/recordSchemas.js';
import type { MergeState, StoredEntity } from '../sync/storedRecord.js';

// Instants are epoch milliseconds from the injected clock.

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  recoveryCodeHash: text().notNull().unique('accounts_recovery_code_hash_unique'),
  /** Sync is allowed before this instant. It includes the grace period. */
  syncAllowedUntil: bigint({ mode: 'number' }).notNull(),
  unlimitedWords: boolean().notNull(),
  subscriptionVerifiedAt: bigint({ mode: 'number' }).notNull(),
});

/** A deleted profile keeps its row, without content, so that its id answers 410. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    ownerName: text().notNull().default(''),
    epoch: uuid().notNull().defaultRandom(),
    revision: bigint({ mode: 'number' }).notNull().default(0),
    storageBytes: bigint({ mode: 'number' }).notNull().default(0),
    /** Whether the profile went through a server restore, so editors may hold lost records. */
    wasRestored: boolean().notNull().default(false),
    isDeleted: boolean().notNull().default(false),
    changedAt: bigint({ mode: 'number' }).notNull().default(0),
    mediaCheckedAt: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [index('profiles_account_index').on(table.accountId)],
);

/** Editors and open invites. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    status: text({ enum: ['invited', 'accepted', 'removed'] }).notNull(),
    inviteCodeHash: text().notNull().unique('members_invite_code_hash_unique'),
    inviteExpiresAt: bigint({ mode: 'number' }).notNull(),
    clientSecretHash: text(),
  },
  (table) => [index('members_profile_index').on(table.profileId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Both are null for the owner. An editor's session outlives a deleted profile's members. */
    memberId: uuid(),
    profileId: uuid(),
    deviceName: text().notNull().default(''),
    createdAt: bigint({ mode: 'number' }).notNull(),
    lastSeenAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index('sessions_account_index').on(table.accountId)],
);

/** Everything that a pull returns, in one table so that a page is one index range. */
export const records = pgTable(
  'records',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    entity: text().$type<StoredEntity>().notNull(),
    rootId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    data: json().$type<SyncRecord>().notNull(),
    mergeState: json().$type<MergeState>(),
    /** A copy of `data.deletedAt` for the purge's index. */
    deletedAt: bigint({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ name: 'records_pkey', columns: [table.profileId, table.id, table.entity] }),
    index('records_revision_index').on(table.profileId, table.revision),
    index('records_root_index').on(table.profileId, table.rootId),
    index('records_deleted_index').on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

/** The results of changes to existing records, which answer a repeated push. */
export const changeReceipts = pgTable(
  'change_receipts',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    changeId: uuid().notNull(),
    status: text({ enum: ['applied', 'superseded'] }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'change_receipts_pkey', columns: [table.profileId, table.changeId] }),
  ],
);

export const media = pgTable(
  'media',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    contentType: text({ enum: ['audio/mp4', 'image/jpeg'] }).notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    content: bytea().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ name: 'media_pkey', columns: [table.profileId, table.id] })],
);

/** Required by the socket.io PostgreSQL adapter. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
