import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { breakJournalReads, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';

async function openMenu(page: Page) {
  await openApp(page);
  const family = await loadSampleFamily(page);
  await page.getByRole('button', { name: /^Mila/ }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  return family;
}

const openGrowth = (page: Page) => page.getByRole('button', { name: 'Growth' }).click();

test('the chart', async ({ page }) => {
  await openMenu(page);
  await openGrowth(page);
  const chart = page.getByRole('slider', { name: 'Words by age' });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'growth');

  const latestText = (await chart.getAttribute('aria-valuetext')) ?? '';
  await chart.click();
  await expect(chart).not.toHaveAttribute('aria-valuetext', latestText);
  await captureScreen(page, 'growth-selected');

  await runSql(
    page,
    `update profiles set birth_date = null, color = 'pink',
       name = 'Maximiliana Wolfeschlegelsteinhausen III' where name = 'Mila'`,
  );
  await expect(page.getByRole('slider', { name: 'Words over time' })).toBeVisible();
  await captureScreen(page, 'growth-by-date');

  await runSql(page, `update words set first_heard_on = '2026-03-02'`);
  await expect(page.getByText(/^Mar 2026 ·/)).toBeVisible();
  await captureScreen(page, 'growth-one-month');
});

test('one word and none', async ({ page }) => {
  await openMenu(page);
  await openGrowth(page);
  await runSql(
    page,
    `delete from words where correct_word != 'duck' and correct_word != 'hamburger'`,
  );
  await expect(page.getByText('The chart begins with the next word')).toBeVisible();
  await captureScreen(page, 'growth-one-word');

  await runSql(page, 'delete from words');
  await expect(page.getByText('It starts with one word')).toBeVisible();
  await captureScreen(page, 'growth-empty');
});

test('a failed read', async ({ page }) => {
  await openMenu(page);
  await breakJournalReads(page, 'reject');
  await openGrowth(page);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'growth-error');
});
