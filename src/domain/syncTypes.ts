import type { HistoryEvent, Profile, ShareMember, Timestamp, Version, Word } from './types';

/** This phone's link to the owner's account. A phone that only joins profiles has none. */
export type AccountState =
  | 'connected'
  /** The subscription has ended. A renewal resumes sync. */
  | 'lapsed'
  /** The token is missing or revoked. The recovery code, or turning sync on, gets a new one. */
  | 'disconnected'
  /** The cloud data was deleted from this phone. Nothing uploads until sync is turned on. */
  | 'turnedOff';

/** Why a profile no longer syncs. Its records and unsent changes stay on the phone. */
export type StopReason =
  /** The owner's subscription has ended. A renewal resumes sync. */
  | 'lapsed'
  /** The token is missing or revoked. An owner needs the recovery code, a member a new invite. */
  | 'disconnected'
  | 'removed'
  | 'left'
  /** The owner deleted the profile while this phone held unsent work or drafts. */
  | 'deleted'
  /** Another account owns this profile id. */
  | 'idConflict';

/** For a profile that was on the phone when it connected to an existing account. */
export type SyncConsent = 'awaitingConsent' | 'keptLocal';

export interface MemberSummary extends ShareMember {
  /** When an open invite stops working. */
  inviteExpiresAt: Timestamp | null;
  isSelf: boolean;
}

type Pulled<Record> = Record & {
  /** The record's `updatedAt` on the server, whatever is pending on this device. */
  serverUpdatedAt: Timestamp;
};

/** The records of one pull page, by kind. */
export interface PulledRecords {
  /** Empty, or the profile itself. */
  profiles: Pulled<Profile>[];
  words: Pulled<Word>[];
  versions: Pulled<Version>[];
  historyEvents: HistoryEvent[];
  members: Omit<MemberSummary, 'isSelf'>[];
  /** Files that the server now holds. */
  mediaIds: string[];
  purgedIds: Record<'word' | 'version' | 'media', string[]>;
}
