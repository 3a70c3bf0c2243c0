import { expect, test, type Page } from '@playwright/test';

import { DAY_MS } from '@/domain/calendarDate';
import { captureScreen } from '../support/captureScreen';
import { loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';

const openRow = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}`) }).click();

test('settings and reminders', async ({ page }) => {
  await openApp(page, '/memories');
  await page.evaluate(async () => {
    await devControls.loadSampleFamily();
    await devControls.application.journal.preferences.update({ authorName: 'Mum' });
  });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await captureScreen(page, 'settings-full');

  await openRow(page, 'Time');
  await captureScreen(page, 'settings-reminder-time');
  await openRow(page, 'Time');

  await page.evaluate(async () => {
    await devControls.notifications.configure({ permission: 'denied' });
    await devControls.application.reminders.reschedule();
  });
  await expect(page.getByText('Notifications are off for Lellow')).toBeVisible();
  await captureScreen(page, 'settings-permission-denied');
});

test('your name', async ({ page }) => {
  await openApp(page, '/settings');
  await openRow(page, 'Your name');
  await captureScreen(page, 'settings-name');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Great-great-grandmother Maximiliana Featherstonehaugh');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-name-error');
});

for (const title of ['Appearance', 'Privacy']) {
  test(title, async ({ page }) => {
    await openApp(page, `/settings/${title.toLowerCase()}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `settings-${title.toLowerCase()}`);
  });
}

test('purchases', async ({ page }) => {
  await openApp(page, '/settings/purchases');
  await openRow(page, 'Restore purchases');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'purchases-free');

  await page.evaluate(() =>
    devControls.billing.configure({ restorableProductIds: ['unlimitedWords', 'syncYearly'] }),
  );
  await openRow(page, 'Restore purchases');
  await expect(page.getByText('Purchases restored')).toBeVisible();
  await captureScreen(page, 'purchases-owned');

  await openApp(page, '/settings/purchases');
  await page.evaluate(() => devControls.billing.configure({ storeStatus: 'failing' }));
  await expect(page.getByText(/keep working until/)).toBeVisible();
  await captureScreen(page, 'purchases-cached');

  await page.evaluate((time) => devControls.clock.setTime(time), Date.now() + 8 * DAY_MS);
  await expect(page.getByText(/Paused until/)).toBeVisible();
  await captureScreen(page, 'purchases-cache-expired');
});

test('recently deleted', async ({ page }) => {
  await openApp(page, '/settings/recently-deleted');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');

  await loadSampleFamily(page);
  for (const [table, condition, daysAgo] of [
    ['words', `correct_word = 'butterfly'`, 0],
    ['versions', `child_form = 'getty'`, 12],
    ['words', `correct_word = 'hamburger'`, 29],
  ] as const) {
    const deletedAt = Date.now() - daysAgo * DAY_MS;
    await runSql(page, `update ${table} set deleted_at = ${deletedAt} where ${condition}`);
  }
  await expect(page.getByText(/ 1\sday left/)).toBeVisible();
  await captureScreen(page, 'recently-deleted-full');

  await openRow(page, 'Delete now, flutterby');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeVisible();
  await captureScreen(page, 'recently-deleted-confirm');
});
