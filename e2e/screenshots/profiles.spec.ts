import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { failDatabaseWrites, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';

test('first launch and a new profile', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Add your first child')).toBeVisible();
  await captureScreen(page, 'profiles-first-launch');

  await pressButton(page, 'Create');
  await expect(page.getByRole('heading', { name: 'New child' })).toBeVisible();
  await captureScreen(page, 'profiles-editor-new');

  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'profiles-editor-invalid');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Maximiliana Wolfeschlegelsteinhausen-Ito');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await pressButton(page, 'Close');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await captureScreen(page, 'profiles-editor-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByText('No words yet')).toBeVisible();
  await captureScreen(page, 'profiles-list-long-name');

  await pressButton(page, /^Maximiliana/);
  await expect(page.getByText('Catch the first word')).toBeVisible();
  await captureScreen(page, 'word-list-empty-long-name');
});

test('a family’s profiles', async ({ page }) => {
  await openApp(page);
  const { profileIds } = await loadSampleFamily(page);
  await runSql(
    page,
    `insert into members (id, profile_id, display_name, role, status)
     values ('member', '${profileIds.Mila}', 'Grandma', 'editor', 'accepted')`,
  );
  await expect(page.getByText('Shared')).toBeVisible();
  await captureScreen(page, 'profiles-list');

  await pressButton(page, /^Mila/);
  await pressButton(page, 'More');
  await pressButton(page, 'Edit profile');
  await expect(page.getByRole('button', { name: 'Delete this journal' })).toBeVisible();
  await captureScreen(page, 'profiles-editor');

  await pressButton(page, 'Delete this journal');
  await expect(page.getByText('Delete Mila’s journal?')).toBeVisible();
  await captureScreen(page, 'profiles-delete');

  await pressButton(page, 'Delete journal');
  await expect(page.getByText('Mila’s journal was deleted')).toBeVisible();
  await captureScreen(page, 'profiles-deleted');
});

test('a failed save', async ({ page }) => {
  await openApp(page, '/profiles/new');
  await failDatabaseWrites(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Mila');
  await pressButton(page, 'Save');
  await expect(page.getByText(/out of space/)).toBeVisible();
  await captureScreen(page, 'profiles-editor-disk-full');
});

test('a journal from a newer release', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await expect(page.getByText('Lellow needs an update')).toBeVisible();
  await captureScreen(page, 'app-needs-update');
});

test('a journal that does not open', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'PRAGMA user_version = 0');
  await page.reload();
  await expect(page.getByText('Your journal won’t open')).toBeVisible();
  await captureScreen(page, 'app-journal-failed');
});

test('an unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await expect(page.getByText('That link doesn’t work')).toBeVisible();
  await captureScreen(page, 'app-not-found');
});
