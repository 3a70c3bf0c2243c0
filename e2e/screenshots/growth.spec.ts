import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { breakJournalReads, runSql } from '../support/journal';
import { pressButton } from '../support/pressButton';
import { openSampleWordList } from '../support/wordList';

async function openMenu(page: Page) {
  await openSampleWordList(page);
  await pressButton(page, 'More');
}

test('the chart', async ({ page }) => {
  await openMenu(page);
  await pressButton(page, 'Growth');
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

test('hundreds of words without a second version', async ({ page }) => {
  await openMenu(page);
  await pressButton(page, 'Growth');
  await runSql(
    page,
    `with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 420)
     insert into words (id, profile_id, correct_word, normalized_key, meaning_key, created_at,
                        updated_at, first_heard_on)
     select n, id, n, n, '', 0, 0, date(birth_date, (1020 - n - n * n * n / 280000) || ' days')
     from numbers, profiles where name = 'Mila'`,
  );
  await runSql(page, 'update words set version_count = 1');
  await expect(page.getByText('Words change as they grow')).toBeVisible();
  await captureScreen(page, 'growth-many-words');
});

test('one word and none', async ({ page }) => {
  await openMenu(page);
  await pressButton(page, 'Growth');
  await runSql(page, `delete from words where correct_word != 'spaghetti'`);
  await expect(page.getByText('The chart begins with the next word')).toBeVisible();
  await captureScreen(page, 'growth-one-word');

  await runSql(page, 'delete from words');
  await expect(page.getByText('It starts with one word')).toBeVisible();
  await captureScreen(page, 'growth-empty');
});

test('a failed read', async ({ page }) => {
  await openMenu(page);
  await breakJournalReads(page, 'reject');
  await pressButton(page, 'Growth');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'growth-error');
});
