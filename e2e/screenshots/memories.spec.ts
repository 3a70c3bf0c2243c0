import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { breakJournalReads, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';

async function openSampleMemories(page: Page) {
  await openApp(page, '/memories');
  await loadSampleFamily(page);
  await expect(page.getByRole('heading', { name: 'Two years ago' })).toBeVisible();
}

test('full, playing and with long texts', async ({ page }) => {
  await openSampleMemories(page);
  await captureScreen(page, 'memories-full');

  // The recordings would end before the screenshots are taken.
  await page.evaluate(() => {
    const { player } = devControls.application.services;
    player.getStatus = () => ({ isPlaying: true, positionMs: 500, outcome: null });
  });
  await page.getByRole('button', { name: 'Then and now, banana' }).click();
  await expect(page.getByRole('button', { name: 'Stop, banana' })).toBeVisible();
  await captureScreen(page, 'memories-then-and-now');
  await page.getByRole('button', { name: 'Stop, banana' }).click();

  await runSql(page, `update profiles set name = 'Maximiliana Featherstonehaugh-Cholmondel'`);
  await runSql(page, `update versions set child_form = 'hippo-pommus ' || child_form`);
  await runSql(page, `update versions set audio = null where child_form like '% wawa'`);
  await expect(page.getByText('hippo-pommus wawa')).toBeVisible();
  await captureScreen(page, 'memories-long-texts');
});

test('the banner on the word list', async ({ page }) => {
  await openApp(page);
  await loadSampleFamily(page);
  await page.getByRole('button', { name: /^Mila/ }).click();
  await expect(page.getByRole('button', { name: /^One year ago/ })).toBeVisible();
  await captureScreen(page, 'memories-banner');
});

test('empty', async ({ page }) => {
  await openApp(page, '/memories');
  await expect(page.getByText('No memories yet')).toBeVisible();
  await captureScreen(page, 'memories-empty');
});

test('waiting for the first memory', async ({ page }) => {
  await openSampleMemories(page);
  await runSql(page, `delete from versions where heard_on < date('now', '-300 days')`);
  await expect(page.getByText('A memory is on its way')).toBeVisible();
  await captureScreen(page, 'memories-upcoming');

  await page.evaluate(() => devControls.notifications.configure({ promptAnswer: 'denied' }));
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByText('Notifications are off for Lellow')).toBeVisible();
  await captureScreen(page, 'memories-permission-denied');
});

for (const [name, behavior] of [
  ['loading', 'neverSettle'],
  ['error', 'reject'],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page, '/settings');
    await breakJournalReads(page, behavior);
    await openTab(page, 'Memories');
    await expect(page.getByLabel('Loading').or(page.getByText('This didn’t load'))).toBeVisible();
    await captureScreen(page, `memories-${name}`);
  });
}
