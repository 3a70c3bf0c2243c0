import { expect, test, type Page } from '@playwright/test';

import type { FakeBillingState } from '../../dev/standIns/fakeBilling';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';

const BUY_WORDS = { name: /^Buy Unlimited words/ };

async function openPaywall(page: Page, need: string, state: Partial<FakeBillingState> = {}) {
  await openApp(page, '/settings');
  await page.evaluate((changes) => devControls.billing.configure(changes), state);
  await page.goto(`/paywall?need=${need}`);
}

for (const need of ['unlimitedWords', 'extraProfiles', 'sync']) {
  test(`leading with ${need}`, async ({ page }) => {
    await openPaywall(page, need);
    await expect(page.getByRole('button', BUY_WORDS)).toBeVisible();
    await captureScreen(page, `paywall-need-${need.replace(/[A-Z]/, '-$&').toLowerCase()}`);
  });
}

test('loading', async ({ page }) => {
  await openPaywall(page, 'unlimitedWords', { storeStatus: 'notResponding' });
  await expect(page.getByLabel('Loading price').first()).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

for (const [name, storeStatus, title] of [
  ['store-unavailable', 'unavailable', 'Purchases aren’t available'],
  ['prices-failed', 'failing', 'The store couldn’t be reached'],
] as const) {
  test(name, async ({ page }) => {
    await openPaywall(page, 'unlimitedWords', { storeStatus });
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

for (const [name, purchaseBehavior, title] of [
  ['pending', 'stayPending', 'Waiting for approval'],
  ['cancelled', 'cancel', 'Purchase cancelled'],
  ['failed', 'fail', 'The purchase didn’t go through'],
] as const) {
  test(name, async ({ page }) => {
    await openPaywall(page, 'unlimitedWords', { purchaseBehavior });
    await page.getByRole('button', BUY_WORDS).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

test('buying, then timed out', async ({ page }) => {
  await page.clock.install();
  await openPaywall(page, 'unlimitedWords', { purchaseBehavior: 'timeOut' });
  await page.getByRole('button', BUY_WORDS).click();
  await captureScreen(page, 'paywall-buying');
  await page.clock.fastForward('01:00');
  await expect(page.getByText('The store isn’t answering')).toBeVisible();
  await captureScreen(page, 'paywall-timed-out');
});

test('nothing to restore', async ({ page }) => {
  await openPaywall(page, 'unlimitedWords');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('owned', async ({ page }) => {
  await openPaywall(page, '', { unlimitedWords: true });
  await page.getByRole('button', { name: 'Buy yearly' }).click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await captureScreen(page, 'paywall-owned');
});
