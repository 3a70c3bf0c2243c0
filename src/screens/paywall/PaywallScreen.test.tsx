import { act, screen, waitFor } from 'expo-router/testing-library';

import { QUERY_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from '@/billing/storeRequests';
import { unavailableBilling } from '@/services/billing/unavailableBilling';

import type { FakeBillingState } from '../../../dev/standIns/fakeBilling';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/screenTests';

const BUY_WORDS = 'Buy Unlimited words for $4.99';

async function renderPaywall(need = 'unlimitedWords', state: Partial<FakeBillingState> = {}) {
  const services = createTestServices();
  await services.billing.configure(state);
  renderApp({ services, initialUrl: `/paywall?need=${need}` });
  await findHeading('Unlimited words');
  return services;
}

test.each([
  ['unlimitedWords', ['Unlimited words', 'Extra profiles', 'Sync & Sharing']],
  ['extraProfiles', ['Extra profiles', 'Unlimited words', 'Sync & Sharing']],
  ['sync', ['Sync & Sharing', 'Unlimited words', 'Extra profiles']],
  ['unknown', ['Unlimited words', 'Extra profiles', 'Sync & Sharing']],
])('need=%s orders the products as %j', async (need, expectedNames) => {
  await renderPaywall(need);

  const headings = screen.getAllByRole('heading', { name: /^(Unlimited|Extra|Sync)/ });

  expect(headings.map(({ props }) => props.children)).toEqual(expectedNames);
});

test('prices and the yearly saving come from the store', async () => {
  await renderPaywall();

  expect(await screen.findByRole('button', { name: 'Buy Extra profiles for $2.99' })).toBeEnabled();
  expect(screen.getByRole('radio', { name: 'Monthly, $1.99' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Yearly · save 37%, $14.99' })).toBeChecked();
});

test('the selected billing period is the one that is bought', async () => {
  const { billing } = await renderPaywall();
  const purchaseSpy = jest.spyOn(billing, 'purchase');

  await pressControl('radio', /^Monthly/);
  await pressButton('Buy monthly');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(purchaseSpy.mock.calls).toEqual([['syncMonthly']]);
});

test('an owned product cannot be bought again', async () => {
  await renderPaywall('extraProfiles', { unlimitedWords: true });

  await screen.findByRole('button', { name: /^Buy Extra profiles/ });

  expect(await screen.findByText('Owned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_WORDS })).toBeNull();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'The purchase didn’t go through'],
] as const)('purchaseBehavior %s says so and allows a retry', async (purchaseBehavior, title) => {
  await renderPaywall('unlimitedWords', { purchaseBehavior });

  await pressButton(BUY_WORDS);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_WORDS })).toBeEnabled();
});

test('a purchase without an answer blocks other purchases until it times out', async () => {
  await renderPaywall('unlimitedWords', { purchaseBehavior: 'timeOut' });

  await pressButton(BUY_WORDS);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Buy yearly' })).toBeDisabled());
  await advanceTime(TRANSACTION_TIMEOUT_MS);

  expect(await screen.findByText('The store isn’t answering')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_WORDS })).toBeEnabled();
});

test('a pending purchase closes the Paywall when it is approved', async () => {
  const { billing } = await renderPaywall('unlimitedWords', { purchaseBehavior: 'stayPending' });
  await pressButton(BUY_WORDS);
  await screen.findByText('Waiting for approval');
  expect(screen.queryByRole('button', { name: BUY_WORDS })).toBeNull();

  await act(() => billing.approvePendingPurchases());

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('restoring the needed product closes the Paywall', async () => {
  await renderPaywall('unlimitedWords', { restorableProductIds: ['unlimitedWords'] });

  await pressButton('Restore purchases');

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('restoring without a purchase says that there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('prices load, time out, and can be requested again', async () => {
  const { billing } = await renderPaywall('unlimitedWords', { storeStatus: 'notResponding' });
  expect(screen.getAllByLabelText('Loading price')).toHaveLength(3);
  await advanceTime(QUERY_TIMEOUT_MS);
  await act(() => billing.configure({ storeStatus: 'available' }));

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: BUY_WORDS })).toBeEnabled();
});

test('the production store shows that purchases are unavailable and offers none', async () => {
  const services = createTestServices();
  Object.assign(services.billing, unavailableBilling);
  renderApp({ services, initialUrl: '/paywall' });

  expect(await screen.findByText('Purchases aren’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Buy|Restore purchases)/ })).toBeNull();
});
