import type { EntitlementState } from '@/billing/entitlementRules';
import type { SyncServices } from '@/services/Services';
import type { Journal } from '@/storage/Journal';

import type { Credentials } from './credentials';
import type { SyncState } from './syncState';
import type { SyncProgress } from './SyncStatus';

export type Subscription = Pick<
  EntitlementState,
  'subscriptionStatus' | 'syncExpiresAt' | 'unlimitedWords' | 'lastVerifiedAt'
>;

/** What is known to be current since the last launch, foreground, reconnect or event. */
export interface Freshness {
  pulledProfileIds: Set<string>;
  isProfileListCurrent: boolean;
  /** Whether uploads that a full account refused have been tried again. */
  isQuotaChecked: boolean;
  /** The serialized subscription report that the server last took. */
  sentReport: string | null;
}

/** The first argument of every sync task and action. */
export interface SyncContext {
  journal: Journal;
  services: SyncServices;
  credentials: Credentials;
  subscription: Subscription;
  freshness: Freshness;
  /** Aborts the context's requests. */
  signal: AbortSignal;
  reportProgress(progress: SyncProgress): void;
}

/** Runs a parent's request with the current state. */
export type RunAction = <Result>(
  action: (context: SyncContext, state: SyncState) => Promise<Result>,
) => Promise<Result>;
