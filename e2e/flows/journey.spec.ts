import { expect, type Page } from '@playwright/test';
import dayjs from 'dayjs';

import { pickFile, saveSharedFile } from '../support/files';
import { openTab } from '../support/openTab';
import { getButton, pressButton } from '../support/pressButton';
import { recordTake } from '../support/recording';
import {
  enterRecoveryCode,
  joinAs,
  readSharedText,
  saveRecoveryCode,
  test,
} from '../support/syncFixtures';
import { saveWord } from '../support/wordForms';
import { createChild } from '../support/wordList';

test.use({ viewport: { width: 375, height: 667 }, deviceScaleFactor: 1 });

async function saveListedWord(page: Page, childForm: string, correctWord: string) {
  await saveWord(page, childForm, correctWord);
  await expect(getButton(page, new RegExp(`^${childForm}, ${correctWord}`))).toBeVisible();
}

async function addWordsBeyondFreeLimit(page: Page) {
  await createChild(page);
  await recordTake(page, 'Record', 1);
  await pressButton(page, 'Keep');
  await saveListedWord(page, 'pasketti', 'spaghetti');
  const words = { nana: 'banana', wawa: 'water', guck: 'duck', lellow: 'yellow' };
  for (const [childForm, correctWord] of Object.entries(words)) {
    await pressButton(page, 'Add word');
    await saveListedWord(page, childForm, correctWord);
  }
  await pressButton(page, 'Add word');
  await pressButton(page, /^Buy Unlimited words/);
  await saveListedWord(page, 'efalent', 'elephant');
}

async function addVersion(page: Page) {
  await pressButton(page, /^lellow, yellow/);
  await pressButton(page, 'New version');
  await page.getByLabel('How Mila says it').fill('yeyo');
  await pressButton(page, 'Save');
  await expect(page.getByText('2 versions', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^yeyo, yellow/)).toBeVisible();
}

async function importSecondChild(page: Page) {
  const date = dayjs().subtract(1, 'year').format('YYYY-MM-DD');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add profile');
  await pressButton(page, /^Buy Extra profiles/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Otto');
  await pressButton(page, 'Save');
  await pressButton(page, /^Otto/);
  await pressButton(page, 'Import a list');
  await page
    .getByRole('textbox', { name: /^Your list/ })
    .fill(`bah = ball, ${date}\ndada = daddy, ${date}`);
  await pressButton(page, 'Preview the list');
  await pressButton(page, /^Import \d/);
  await pressButton(page, 'See the words');
}

async function enableReminder(page: Page) {
  await pressButton(page, /^One year ago/);
  await expect(getButton(page, 'bah, ball')).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeChecked();
}

async function subscribeAndInvite(page: Page) {
  await openTab(page, 'Children');
  await pressButton(page, /^Mila/);
  await pressButton(page, 'More');
  await pressButton(page, 'Share with family');
  await pressButton(page, 'Get Sync & Sharing');
  await pressButton(page, 'Buy yearly');
  const recoveryCode = await saveRecoveryCode(page);
  await pressButton(page, 'Invite someone');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mum');
  const inviteMessage = await readSharedText(page, 'Send invite');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  return { recoveryCode, inviteMessage };
}

async function joinAndAddWord(page: Page, inviteMessage: string) {
  await pressButton(page, 'Join a family journal');
  await page.getByRole('textbox', { name: 'Invite link or code' }).fill(inviteMessage);
  await joinAs(page, 'Grandma');
  await expect(getButton(page, /^efalent, elephant/)).toBeVisible();
  await pressButton(page, 'Add word');
  await saveListedWord(page, 'goggy', 'dog');
}

async function deleteAndRestoreWord(page: Page) {
  await pressButton(page, /^efalent, elephant/);
  await pressButton(page, 'Edit or delete');
  await pressButton(page, 'Delete word');
  await expect(page.getByText('Delete this word?')).toBeVisible();
  await pressButton(page, 'Delete word');
  await expect(page.getByText('Word deleted')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
  await pressButton(page, /^Restore /);
  await expect(page.getByText('Nothing here')).toBeVisible();
  await pressButton(page, 'Back');
}

async function exportArchive(page: Page) {
  await pressButton(page, /^Export and import/);
  await pressButton(page, /^Export an archive/);
  return saveSharedFile(page, 'Save or share');
}

async function restoreArchive(page: Page, archivePath: string) {
  await pressButton(page, 'Restore a backup');
  await pickFile(page, /^Choose an archive/, archivePath);
  await expect(page.getByText('Added 7 words.')).toBeVisible();
  await pressButton(page, 'See the words');
  await expect(getButton(page, /^goggy, dog/)).toBeVisible();
}

async function restoreBackup(page: Page, recoveryCode: string) {
  await pressButton(page, 'Restore a backup');
  await pressButton(page, /^Enter a recovery code/);
  await enterRecoveryCode(page, recoveryCode);
  await expect(getButton(page, 'Mila, Shared, 7 words')).toBeVisible();
  await expect(getButton(page, 'Otto, 2 words')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Your name, Mum')).toBeVisible();
}

test('a new parent goes from first launch to a shared, restored journal', async ({ openPhone }) => {
  test.slow();
  const parent = await openPhone();
  await addWordsBeyondFreeLimit(parent);
  await addVersion(parent);
  await importSecondChild(parent);
  await enableReminder(parent);
  const { recoveryCode, inviteMessage } = await subscribeAndInvite(parent);

  const grandparent = await openPhone();
  await joinAndAddWord(grandparent, inviteMessage);
  await expect(getButton(parent, /^goggy, dog/)).toBeVisible();
  await grandparent.close();

  await deleteAndRestoreWord(parent);
  const archivePath = await exportArchive(parent);
  await restoreArchive(await openPhone(), archivePath);
  await restoreBackup(await openPhone(), recoveryCode);
});
