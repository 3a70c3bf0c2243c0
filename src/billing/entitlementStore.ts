import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { ProductId, PurchaseResult, StoreEntitlements } from '@/services/billing/Billing';
import type { Services } from '@/services/Services';

import { readStoredValue } from '@/storage/readStoredValue';
import {
  entitlementCacheSchema,
  evaluateEntitlements,
  hasAnyFeature,
  type EntitlementCache,
  type EntitlementState,
} from './entitlementRules';
import {
  classifyStoreError,
  QUERY_TIMEOUT_MS,
  rejectAfterTimeout,
  TRANSACTION_TIMEOUT_MS,
  type StoreFailure,
} from './storeRequests';

export const ENTITLEMENT_CACHE_KEY = 'entitlements';
const VERIFICATION_INTERVAL_MS = 60 * 60 * 1000;

export type PurchaseOutcome = PurchaseResult['status'] | StoreFailure;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | StoreFailure;

/** The entitlements that apply now. No method rejects. */
export interface EntitlementStore extends Omit<StoreApi<EntitlementState>, 'setState'> {
  verify(): Promise<void>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Verifies now, hourly, on foreground and after a store change. Returns the stop function. */
  start(): () => void;
}

/** Reads only the cache, so that launch never waits for the store. */
export async function loadEntitlementStore(
  services: Pick<Services, 'appLifecycle' | 'billing' | 'clock' | 'keyValueStore'>,
): Promise<EntitlementStore> {
  const { appLifecycle, billing, clock, keyValueStore } = services;
  let cache = await readStoredValue(keyValueStore, ENTITLEMENT_CACHE_KEY, entitlementCacheSchema);
  const { setState, ...store } = createStore(() => evaluateEntitlements(cache, clock.getTime()));
  // Identifies the latest verification or transaction, so that a slow answer cannot undo it.
  let latestRequestId = 0;

  async function saveCache(nextCache: EntitlementCache): Promise<void> {
    cache = nextCache;
    setState(evaluateEntitlements(cache, clock.getTime()));
    // A full disk must not fail a paid purchase. The next verification writes the cache again.
    await keyValueStore
      .setItem(ENTITLEMENT_CACHE_KEY, JSON.stringify(cache))
      .catch(() => undefined);
  }

  function saveStoreAnswer(entitlements: StoreEntitlements): Promise<void> {
    latestRequestId += 1;
    const lastVerifiedAt = clock.getTime();
    return saveCache({ ...entitlements, lastVerifiedAt, hasVerificationFailed: false });
  }

  async function verify(): Promise<void> {
    const requestId = ++latestRequestId;
    const answer = await rejectAfterTimeout(billing.getEntitlements(), QUERY_TIMEOUT_MS).catch(
      () => null,
    );
    if (requestId !== latestRequestId) return;
    if (answer) await saveStoreAnswer(answer);
    else if (cache) await saveCache({ ...cache, hasVerificationFailed: true });
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') await saveStoreAnswer(result.entitlements);
    return result.status;
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    await saveStoreAnswer(await billing.restore());
    return hasAnyFeature(store.getState()) ? 'restored' : 'nothingToRestore';
  }

  return {
    ...store,
    verify,
    // A transaction that completes after its timeout still unlocks.
    purchase: (productId) =>
      rejectAfterTimeout(purchaseProduct(productId), TRANSACTION_TIMEOUT_MS).catch(
        classifyStoreError,
      ),
    restore: () =>
      rejectAfterTimeout(restorePurchases(), TRANSACTION_TIMEOUT_MS).catch(classifyStoreError),
    start() {
      void verify();
      const timer = setInterval(verify, VERIFICATION_INTERVAL_MS);
      const unsubscribers = [
        billing.subscribe(verify),
        subscribeToForeground(appLifecycle, verify),
      ];
      return () => {
        clearInterval(timer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
