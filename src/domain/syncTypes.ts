import type { ShareMember, Timestamp } from './types';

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
