import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import { z } from 'zod';

import {
  PRODUCT_IDS,
  StoreUnavailableError,
  type Billing,
  type ProductCatalog,
  type ProductId,
  type StoreEntitlements,
} from '@/services/billing/Billing';
import type { StorageServices } from '@/services/Services';
import { readStoredValue } from '@/storage/readStoredValue';

const STATE_KEY = 'dev.billing';

/** How `purchase` ends while the store is available. */
export const PURCHASE_BEHAVIORS = ['succeed', 'fail', 'cancel', 'stayPending', 'timeOut'] as const;
/** Applies to every `Billing` method. */
export const STORE_STATUSES = ['available', 'unavailable', 'failing', 'notResponding'] as const;

const CATALOG: ProductCatalog = {
  unlimitedWords: { price: 4.99, displayPrice: '$4.99' },
  extraProfiles: { price: 2.99, displayPrice: '$2.99' },
  syncMonthly: { price: 1.99, displayPrice: '$1.99' },
  syncYearly: { price: 14.99, displayPrice: '$14.99' },
};

const productIdsSchema = z.array(z.enum(PRODUCT_IDS)).default([]);
const stateSchema = z.object({
  purchaseBehavior: z.enum(PURCHASE_BEHAVIORS).default('succeed'),
  storeStatus: z.enum(STORE_STATUSES).default('available'),
  unlimitedWords: z.boolean().default(false),
  extraProfiles: z.boolean().default(false),
  syncExpiresAt: z.number().nullable().default(null),
  pendingProductIds: productIdsSchema,
  /** Bought on another phone: owned here only after `restore`. */
  restorableProductIds: productIdsSchema,
});

export type FakeBillingState = z.infer<typeof stateSchema>;

/** A store with one account. Each control notifies subscribers and waits for them. */
export interface FakeBilling extends Billing {
  getState(): Promise<FakeBillingState>;
  configure(changes: Partial<FakeBillingState>): Promise<void>;
  grantProducts(...productIds: ProductId[]): Promise<void>;
  refundProduct(productId: ProductId): Promise<void>;
  expireSubscription(): Promise<void>;
  approvePendingPurchases(): Promise<void>;
}

const waitForever = (): Promise<never> => new Promise(() => undefined);

function pickEntitlements(state: FakeBillingState): StoreEntitlements {
  const { unlimitedWords, extraProfiles, syncExpiresAt } = state;
  return { unlimitedWords, extraProfiles, syncExpiresAt };
}

export function createFakeBilling({
  keyValueStore,
  clock,
}: Pick<StorageServices, 'keyValueStore' | 'clock'>): FakeBilling {
  type Update = (state: FakeBillingState) => FakeBillingState;
  const mutex = new Mutex();
  const listeners = new Set<() => unknown>();

  const readState = async (): Promise<FakeBillingState> =>
    (await readStoredValue(keyValueStore, STATE_KEY, stateSchema)) ?? stateSchema.parse({});
  const getState = (): Promise<FakeBillingState> => mutex.runExclusive(readState);
  const updateState = (update: Update): Promise<FakeBillingState> =>
    mutex.runExclusive(async () => {
      const state = update(await readState());
      await keyValueStore.setItem(STATE_KEY, JSON.stringify(state));
      return state;
    });

  async function updateAndNotify(update: Update): Promise<void> {
    const { storeStatus } = await updateState(update);
    const results = [...listeners].map((listener) => listener());
    if (storeStatus !== 'notResponding') await Promise.all(results);
  }

  async function connectToStore(): Promise<FakeBillingState> {
    const state = await getState();
    if (state.storeStatus === 'unavailable') throw new StoreUnavailableError();
    if (state.storeStatus === 'failing') throw new Error('storeStatus is failing');
    return state.storeStatus === 'notResponding' ? waitForever() : state;
  }

  function addProduct(state: FakeBillingState, productId: ProductId): FakeBillingState {
    if (productId in state) return { ...state, [productId]: true };
    const period = productId === 'syncYearly' ? 'year' : 'month';
    return { ...state, syncExpiresAt: dayjs(clock.getTime()).add(1, period).valueOf() };
  }

  const endSubscription: Update = (state) => ({
    ...state,
    syncExpiresAt: state.syncExpiresAt === null ? null : clock.getTime(),
  });

  return {
    getProducts: () => connectToStore().then(() => CATALOG),
    getEntitlements: () => connectToStore().then(pickEntitlements),
    async purchase(productId) {
      switch ((await connectToStore()).purchaseBehavior) {
        case 'fail':
          throw new Error('purchaseBehavior is fail');
        case 'timeOut':
          return waitForever();
        case 'cancel':
          return { status: 'cancelled' };
        case 'stayPending':
          await updateState((state) => ({
            ...state,
            pendingProductIds: [...state.pendingProductIds, productId],
          }));
          return { status: 'pending' };
        case 'succeed':
          return {
            status: 'purchased',
            entitlements: pickEntitlements(
              await updateState((state) => addProduct(state, productId)),
            ),
          };
      }
    },
    async restore() {
      await connectToStore();
      return pickEntitlements(
        await updateState((state) =>
          state.restorableProductIds.reduce(addProduct, { ...state, restorableProductIds: [] }),
        ),
      );
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getState,
    configure: (changes) => updateAndNotify((state) => ({ ...state, ...changes })),
    grantProducts: (...productIds) =>
      updateAndNotify((state) => productIds.reduce(addProduct, state)),
    refundProduct: (productId) =>
      updateAndNotify((state) =>
        productId in state ? { ...state, [productId]: false } : endSubscription(state),
      ),
    expireSubscription: () => updateAndNotify(endSubscription),
    approvePendingPurchases: () =>
      updateAndNotify((state) =>
        state.pendingProductIds.reduce(addProduct, { ...state, pendingProductIds: [] }),
      ),
  };
}
