import type { AccountState, StopReason, SyncConsent } from '@/domain/syncTypes';
import type { MemberRole, Timestamp } from '@/domain/types';

/** The one thing to tell the parent. The first that applies, in this order. */
export type SyncPhase =
  /** The engine has yet to read its stored state. */
  | 'loading'
  | 'noServer'
  | 'disconnected'
  | 'lapsed'
  /** The phases below override these two while a joined profile syncs. */
  | 'notSubscribed'
  | 'turnedOff'
  | 'offline'
  | 'syncing'
  | 'unreachable'
  /** The phone could not store what arrived, for example because its disk is full. */
  | 'deviceError'
  | 'storageFull'
  | 'upToDate';

export interface SyncProgress {
  /** `upload` counts words, `download` records and `media` files. */
  step: 'upload' | 'download' | 'media';
  completedCount: number;
  /** Null for `download`, whose size is unknown until its last page. */
  totalCount: number | null;
}

export interface SyncCounts {
  /** Words with unsent changes or files. Unsent edits of the profile itself count as one. */
  waitingCount: number;
  /** Those among them with a change or file that the server rejected. */
  rejectedCount: number;
  /** Recordings and photos that have yet to reach this phone. */
  incomingFileCount: number;
}

export interface ProfileSyncStatus extends SyncCounts {
  profileId: string;
  role: MemberRole;
  state: 'local' | 'active' | SyncConsent | StopReason;
}

export interface SyncStatus extends SyncCounts {
  phase: SyncPhase;
  /** Set while `phase` is `syncing` and there is something to count. */
  progress: SyncProgress | null;
  /** When a run last finished since the app started. */
  lastSyncedAt: Timestamp | null;
  /** Null until this phone has created or recovered an account. */
  accountState: AccountState | null;
  /** A new code, until `acknowledgeRecoveryCode`. It cannot be shown again afterwards. */
  recoveryCode: string | null;
  /** The server was restored from a backup, which may have revived old phones and codes. */
  isPhoneReviewNeeded: boolean;
  /** Every profile on the phone. */
  profiles: ProfileSyncStatus[];
}
