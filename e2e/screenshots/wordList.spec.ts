import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { breakJournalReads, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';
import { openSampleWordList } from '../support/wordList';

async function openWordList(page: Page) {
  const family = await openSampleWordList(page);
  await expect(page.getByRole('button', { name: 'Play hippo-pommus' })).toBeVisible();
  return family;
}

test('browsing and playing', async ({ page }) => {
  await openWordList(page);
  await captureScreen(page, 'word-list');

  await pressButton(page, 'Play hippo-pommus');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await pressButton(page, 'Pause hippo-pommus');
  await captureScreen(page, 'word-list-playing');

  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'word-list-scrolled');

  await pressButton(page, 'Sort');
  await expect(page.getByRole('radio', { name: 'Newest' })).toBeVisible();
  await captureScreen(page, 'word-list-sort');
  await page.getByRole('radio', { name: 'A–Z' }).click();

  await pressButton(page, 'More');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await captureScreen(page, 'word-list-menu');
  await pressButton(page, 'Cancel');

  await page.getByRole('searchbox').fill('ke');
  await captureScreen(page, 'word-list-search');

  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('No words found')).toBeVisible();
  await captureScreen(page, 'word-list-no-results');
});

test('long, right-to-left and CJK words, and recordings to name', async ({ page }) => {
  const { profileIds } = await openWordList(page);
  const spellings = [
    ['supercalifragilisticexpialidociousandthensomemore', 'a very long real word '.repeat(4)],
    ['שמנוש', 'שמש'],
    ['تفاحا', 'تفاحة'],
    ['とうもころし', 'とうもろこし'],
    ['西瓜瓜', '西瓜'],
  ];
  for (const [index, [childForm, correctWord]] of spellings.entries()) {
    const wordId = `(select id from words where profile_id = '${profileIds.Mila}'
      order by first_heard_on desc, created_at desc limit 1 offset ${index})`;
    await runSql(page, `update versions set child_form = '${childForm}' where word_id = ${wordId}`);
    await runSql(page, `update words set correct_word = '${correctWord}' where id = ${wordId}`);
  }
  await runSql(
    page,
    `insert into drafts (id, profile_id, audio, created_at)
     select id, profile_id, audio, created_at from versions
     where profile_id = '${profileIds.Mila}' and audio is not null limit 2`,
  );
  await expect(page.getByText(/recordings to name/)).toBeVisible();
  await captureScreen(page, 'word-list-scripts');
});

test('a read-only copy', async ({ page }) => {
  const { profileIds } = await openWordList(page);
  await runSql(page, `update profiles set role = 'editor' where id = '${profileIds.Mila}'`);
  await expect(page.getByText('This is a read-only copy')).toBeVisible();
  await captureScreen(page, 'word-list-read-only');
});

test('a deleted profile', async ({ page }) => {
  await openApp(page, '/profiles/deleted');
  await expect(page.getByText('This journal isn’t here any more')).toBeVisible();
  await captureScreen(page, 'word-list-not-found');
});

for (const [state, behavior, role, name] of [
  ['loading', 'neverSettle', 'progressbar', 'Loading'],
  ['error', 'reject', 'button', 'Try again'],
] as const) {
  test(`the ${state} state`, async ({ page }) => {
    await openApp(page);
    await loadSampleFamily(page);
    await expect(page.getByRole('button', { name: /^Otto.*3 words/ })).toBeVisible();
    await breakJournalReads(page, behavior);
    await pressButton(page, /^Mila/);
    await expect(page.getByRole(role, { name })).toBeVisible();
    await captureScreen(page, `word-list-${state}`);
  });
}
