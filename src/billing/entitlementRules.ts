import { z } from 'zod';

import { DAY_MS } from '@/domain/calendarDate';
import type { Entitlements, Timestamp } from '@/domain/types';

const CACHE_LIFETIME_MS = 7 * DAY_MS;

export const PAID_FEATURES = ['unlimitedWords', 'extraProfiles', 'sync'] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

/** The store's last answer. */
export const entitlementCacheSchema = z.object({
  unlimitedWords: z.boolean(),
  extraProfiles: z.boolean(),
  syncExpiresAt: z.number().nullable(),
  lastVerifiedAt: z.number(),
  hasVerificationFailed: z.boolean(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

type SubscriptionStatus =
  /** No subscription is on record, or the store has never answered. */
  | 'none'
  | 'active'
  /** The store has confirmed a lapse or a refund. */
  | 'ended'
  /** Active at `lastVerifiedAt`, but verification fails and the cache has expired. */
  | 'unverified';

export interface EntitlementState extends Omit<Entitlements, 'lastVerifiedAt'> {
  subscriptionStatus: SubscriptionStatus;
  /** Null until the store has answered once. */
  lastVerifiedAt: Timestamp | null;
  /** True when the latest verification failed, so the other fields come from the cache. */
  hasVerificationFailed: boolean;
}

const FREE_TIER: EntitlementState = {
  unlimitedWords: false,
  extraProfiles: false,
  syncActive: false,
  syncExpiresAt: null,
  subscriptionStatus: 'none',
  lastVerifiedAt: null,
  hasVerificationFailed: false,
};

// Only the store distinguishes a lapse from a renewal, so the expiry is compared with its response.
function getSubscriptionStatus(cache: EntitlementCache, isValid: boolean): SubscriptionStatus {
  if (cache.syncExpiresAt === null) return 'none';
  if (cache.syncExpiresAt <= cache.lastVerifiedAt) return 'ended';
  return isValid ? 'active' : 'unverified';
}

/** Returns what applies at `now`. While verification fails, the cache holds for seven days. */
export function evaluateEntitlements(
  cache: EntitlementCache | null,
  now: Timestamp,
): EntitlementState {
  if (!cache) return FREE_TIER;
  // The absolute value keeps a clock that was set back from extending the cache indefinitely.
  const ageMs = Math.abs(now - cache.lastVerifiedAt);
  const isValid = !cache.hasVerificationFailed || ageMs <= CACHE_LIFETIME_MS;
  const subscriptionStatus = getSubscriptionStatus(cache, isValid);
  return {
    ...cache,
    unlimitedWords: isValid && cache.unlimitedWords,
    extraProfiles: isValid && cache.extraProfiles,
    syncActive: subscriptionStatus === 'active',
    subscriptionStatus,
  };
}

export function getCacheExpiresAt(lastVerifiedAt: Timestamp): Timestamp {
  return lastVerifiedAt + CACHE_LIFETIME_MS;
}

export function hasAnyFeature(state: EntitlementState): boolean {
  return PAID_FEATURES.some((feature) => hasFeature(state, feature));
}

export function hasFeature(state: EntitlementState, feature: PaidFeature): boolean {
  return feature === 'sync' ? state.syncActive : state[feature];
}
