import { DAY_MS } from '@/domain/calendarDate';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { openJournal } from '@/storage/Journal';
import { getWordDetails, listWords } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { createTestBackgroundServices } from '../../test/support/backgroundServices';
import { addTestProfile, addTestVersion, addTestWord } from '../../test/support/journal';
import { ENTITLEMENT_CACHE_KEY, loadEntitlementStore } from './entitlementStore';
import { QUERY_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from './storeRequests';

const FREE_TIER = { unlimitedWords: false, extraProfiles: false, syncActive: false };
const ALL_FEATURES = { unlimitedWords: true, extraProfiles: true, syncActive: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUpStore() {
  const services = createTestBackgroundServices();
  return { ...services, store: await loadEntitlementStore(services) };
}

async function setUpStoreWithAllFeatures() {
  const context = await setUpStore();
  await context.billing.grantProducts('unlimitedWords', 'extraProfiles', 'syncYearly');
  await context.store.verify();
  return context;
}

describe('purchase', () => {
  test.each([
    ['unlimitedWords', 'unlimitedWords'],
    ['extraProfiles', 'extraProfiles'],
    ['syncMonthly', 'syncActive'],
    ['syncYearly', 'syncActive'],
  ] as const)('%s unlocks only %s', async (productId, field) => {
    const { store } = await setUpStore();

    expect(await store.purchase(productId)).toBe('purchased');
    expect(store.getState()).toMatchObject({ ...FREE_TIER, [field]: true });
  });

  test.each([
    ['fail', 'failed'],
    ['cancel', 'cancelled'],
    ['stayPending', 'pending'],
    ['timeOut', 'timedOut'],
  ] as const)('purchaseBehavior %s gives %s and no unlock', async (purchaseBehavior, expected) => {
    const { store, billing } = await setUpStore();
    await billing.configure({ purchaseBehavior });

    const outcome = store.purchase('unlimitedWords');
    await jest.advanceTimersByTimeAsync(TRANSACTION_TIMEOUT_MS);

    expect(await outcome).toBe(expected);
    expect(store.getState()).toMatchObject(FREE_TIER);
  });

  test('a pending purchase unlocks when it is approved', async () => {
    const { store, billing } = await setUpStore();
    store.start();
    await billing.configure({ purchaseBehavior: 'stayPending' });
    await store.purchase('unlimitedWords');

    await billing.approvePendingPurchases();

    expect(store.getState().unlimitedWords).toBe(true);
  });

  test('a purchase that completes after its timeout unlocks', async () => {
    const { store, billing } = await setUpStore();
    const { purchase } = billing;
    billing.purchase = (productId) =>
      new Promise((resolve) =>
        setTimeout(() => resolve(purchase(productId)), 2 * TRANSACTION_TIMEOUT_MS),
      );

    const outcome = store.purchase('unlimitedWords');
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('timedOut');
    expect(store.getState().unlimitedWords).toBe(true);
  });

  test('a slow verification that started earlier does not undo it', async () => {
    const { store, billing } = await setUpStore();
    const staleAnswer = await billing.getEntitlements();
    billing.getEntitlements = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, staleAnswer));

    void store.verify();
    await store.purchase('unlimitedWords');
    await jest.runAllTimersAsync();

    expect(store.getState().unlimitedWords).toBe(true);
  });

  test('it unlocks even when the cache cannot be written', async () => {
    const services = createTestBackgroundServices();
    const setItem = () => Promise.reject(new Error('Disk full'));
    const keyValueStore = { ...services.keyValueStore, setItem };
    const store = await loadEntitlementStore({ ...services, keyValueStore });

    expect(await store.purchase('unlimitedWords')).toBe('purchased');
    expect(store.getState().unlimitedWords).toBe(true);
  });
});

describe('restore', () => {
  test('it unlocks a purchase from another phone', async () => {
    const { store, billing } = await setUpStore();
    await billing.configure({ restorableProductIds: ['extraProfiles'] });

    expect(await store.restore()).toBe('restored');
    expect(store.getState().extraProfiles).toBe(true);
  });

  test('an ended subscription is nothing to restore', async () => {
    const { store, billing } = await setUpStore();
    await billing.grantProducts('syncMonthly');
    await billing.expireSubscription();

    expect(await store.restore()).toBe('nothingToRestore');
  });
});

describe('the cache', () => {
  test.each([
    [7, { ...ALL_FEATURES, subscriptionStatus: 'active' }],
    [8, { ...FREE_TIER, subscriptionStatus: 'unverified' }],
    [-8, FREE_TIER],
  ])('on day %d of failing verification, also after a restart', async (dayCount, expected) => {
    const context = await setUpStoreWithAllFeatures();
    await context.billing.configure({ storeStatus: 'failing' });
    context.clock.advance(dayCount * DAY_MS);

    await context.store.verify();

    expect(context.store.getState()).toMatchObject(expected);
    expect((await loadEntitlementStore(context)).getState()).toMatchObject(expected);
  });

  test('a store that never answers counts as failed verification', async () => {
    const { store, billing, clock } = await setUpStoreWithAllFeatures();
    await billing.configure({ storeStatus: 'notResponding' });
    clock.advance(8 * DAY_MS);

    void store.verify();
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(store.getState()).toMatchObject(FREE_TIER);
  });

  test('it applies at a launch after a long absence, until the store has been asked', async () => {
    const context = await setUpStoreWithAllFeatures();
    context.clock.advance(30 * DAY_MS);

    expect((await loadEntitlementStore(context)).getState()).toMatchObject(ALL_FEATURES);
  });

  test('a successful verification ends the outage', async () => {
    const { store, billing, clock } = await setUpStoreWithAllFeatures();
    clock.advance(8 * DAY_MS);
    await billing.configure({ storeStatus: 'failing' });
    await store.verify();

    await billing.configure({ storeStatus: 'available' });
    await store.verify();

    expect(store.getState()).toMatchObject({ ...ALL_FEATURES, lastVerifiedAt: clock.getTime() });
  });

  test.each(['{"unlimitedWords":tr', 'null', '{"unlimitedWords":true}', '[]', ''])(
    'the corrupt value %p gives the free tier until the store answers',
    async (cachedText) => {
      const context = await setUpStoreWithAllFeatures();
      await context.keyValueStore.setItem(ENTITLEMENT_CACHE_KEY, cachedText);

      const store = await loadEntitlementStore(context);
      expect(store.getState()).toMatchObject({ ...FREE_TIER, lastVerifiedAt: null });

      await store.verify();
      expect(store.getState()).toMatchObject(ALL_FEATURES);
    },
  );
});

describe('subscriptionStatus', () => {
  test('is none without a purchase on record', async () => {
    const { store } = await setUpStore();

    await store.verify();

    expect(store.getState().subscriptionStatus).toBe('none');
  });

  test('is ended after a refund', async () => {
    const { store, billing } = await setUpStoreWithAllFeatures();
    store.start();

    await billing.refundProduct('syncYearly');

    expect(store.getState()).toMatchObject({ subscriptionStatus: 'ended', syncActive: false });
  });

  test('is ended on the first foreground after the expiry', async () => {
    const { store, clock, appLifecycle } = await setUpStoreWithAllFeatures();
    store.start();
    await jest.advanceTimersByTimeAsync(0);

    clock.advance(366 * DAY_MS);
    appLifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().subscriptionStatus).toBe('ended');
  });
});

test('the production store grants nothing', async () => {
  const store = await loadEntitlementStore({
    ...createTestBackgroundServices(),
    billing: unavailableBilling,
  });

  await store.verify();

  expect(await store.purchase('unlimitedWords')).toBe('unavailable');
  expect(await store.restore()).toBe('unavailable');
  expect(store.getState()).toMatchObject(FREE_TIER);
});

test('after a refund, words over the limit stay viewable and editable but none can be added', async () => {
  const services = await setUpStoreWithAllFeatures();
  const journal = await openJournal(services, services.store.getState);
  services.store.start();
  const profileId = await addTestProfile(journal);
  for (let index = 0; index < 6; index += 1) await addTestWord(journal, profileId);
  const wordId = await addTestWord(journal, profileId);

  await services.billing.refundProduct('unlimitedWords');

  await expect(addTestWord(journal, profileId)).rejects.toMatchObject({ code: 'wordLimit' });
  await updateWord(journal, wordId, { meaning: 'Any noodle' });
  await addTestVersion(journal, wordId);
  expect((await listWords(journal, { profileId, sort: 'newest' })).words).toHaveLength(7);
  expect(await getWordDetails(journal, wordId)).toMatchObject({
    meaning: 'Any noodle',
    versions: { length: 2 },
  });
});
