import type { StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '@/domain/types';

import type { components } from './apiSchema';
import type { SyncStatus } from './SyncStatus';

export type ConnectedPhone = components['schemas']['SessionSummary'];

export interface Invite {
  code: string;
  /** A web page that opens the app. */
  link: string;
  expiresAt: Timestamp;
}

export interface RecoveryResult {
  /** The account's profiles. They download in the background. */
  profileCount: number;
  /** Nothing downloads until the subscription is renewed. */
  isLapsed: boolean;
}

export interface AccountActions {
  /** Creates a new account after `turnedOff` or `disconnected`. A first subscription needs no call. */
  turnOn(): Promise<void>;
  /**
   * Connects this phone to an existing account. Other local profiles then await consent. The
   * previous account is deleted if only this phone used it.
   */
  recover(recoveryCode: string): Promise<RecoveryResult>;
  /** Answers `awaitingConsent`, or reverses `keptLocal`. */
  setProfileConsent(profileId: string, isUploadAllowed: boolean): Promise<void>;
  /** Resolves `idConflict` or `deleted` for an owned profile. Returns the profile's new id. */
  syncUnderNewId(profileId: string): Promise<string>;
  /** Sets `status.recoveryCode` to the new code. The old one stops working. */
  replaceRecoveryCode(): Promise<void>;
  acknowledgeRecoveryCode(): Promise<void>;
  listPhones(): Promise<ConnectedPhone[]>;
  disconnectPhone(phoneId: string): Promise<void>;
  acknowledgePhoneReview(): Promise<void>;
  /** Downloads what the account stores, deletes it there and turns sync off. */
  deleteCloudData(): Promise<void>;
}

export interface SharingActions {
  /** `inviteeName` labels the invite in the member list until it is accepted. */
  createInvite(profileId: string, inviteeName?: string): Promise<Invite>;
  /** Takes a code from `parseInviteCode` and returns the profile id. Words follow in the background. */
  join(code: string): Promise<string>;
  /** Removes a member or cancels an invite. */
  removeMember(profileId: string, memberId: string): Promise<void>;
  /** Sends what is waiting and ends the membership. A read-only copy stays. */
  leave(profileId: string): Promise<void>;
}

/** Actions reject with a `SyncError`. Background runs report through `status` only. */
export interface SyncEngine extends AccountActions, SharingActions {
  status: Omit<StoreApi<SyncStatus>, 'setState'>;
  start(): void;
  stop(): Promise<void>;
  /** Runs without waiting for a backoff. Resolves when the run has ended, also after a failure. */
  syncNow(): Promise<void>;
  /** Sends rejected changes and files again: those of one word, or all. */
  retryRejectedChanges(wordId?: string): Promise<void>;
}
