import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { captureScreen, captureWithText } from '../support/captureScreen';
import { breakJournalReads, failDatabaseWrites, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';
import { pressButton } from '../support/pressButton';
import { choosePhoto, fillWord, keepTake, openCamera } from '../support/wordForms';
import { openSampleWordList } from '../support/wordList';

const SAMPLE_PHOTO = readFileSync('dev/sampleFamily/spaghetti.jpg');

const openWordList = (page: Page) => openSampleWordList(page, { hasUnlimitedWords: true });

async function openNewWordForm(page: Page) {
  await openWordList(page);
  await pressButton(page, 'Add word');
}

async function openSpaghetti(page: Page) {
  const { wordIds } = await openWordList(page);
  await pressButton(page, /^pasketti/);
  await expect(page.getByRole('heading', { name: '3 versions' })).toBeVisible();
  return wordIds.spaghetti;
}

test('adding a word', async ({ page }) => {
  await openNewWordForm(page);
  await captureWithText(page, 'Record how it sounds', 'word-form-empty');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter the real word.', 'word-form-invalid');

  await pressButton(page, 'Record how it sounds');
  await keepTake(page);
  await fillWord(page, 'spasketti', 'spaghetti');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeHidden();
  await captureScreen(page, 'word-form-filled');

  await pressButton(page, 'Save');
  await captureWithText(page, 'Mila already has this word', 'word-form-duplicate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await captureWithText(page, /The recording is kept/, 'word-form-discard');
  await pressButton(page, 'Keep editing');

  await fillWord(page, 'hostible', 'hospital');
  await failDatabaseWrites(page);
  await pressButton(page, 'Save');
  await captureWithText(page, /out of space/, 'word-form-disk-full');
});

test('choosing a date', async ({ page }) => {
  await openNewWordForm(page);
  await pressButton(page, /^Heard on/);
  await captureWithText(page, 'Mon', 'word-form-date');
  await pressButton(page, /choose a year$/);
  await captureScreen(page, 'word-form-year');
});

test('the camera and the library', async ({ page }) => {
  await openNewWordForm(page);
  await openCamera(page);
  await captureScreen(page, 'camera');
  await pressButton(page, 'Shutter');
  await captureWithText(page, 'Use photo', 'camera-review');
  await pressButton(page, 'Close Camera');

  await choosePhoto(page, SAMPLE_PHOTO);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen(page, 'word-form-photo');
  await pressButton(page, 'Remove photo');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('No camera'));
    devControls.application.services.camera.requestPermission = async () => true;
  });
  await pressButton(page, 'Take photo');
  await captureWithText(page, 'The camera didn’t start', 'camera-failed');
});

test('a denied camera', async ({ page }) => {
  await openWordList(page);
  await page.evaluate(() => {
    devControls.application.services.camera.getPermission = async () => 'denied';
  });
  await pressButton(page, 'Add word');
  await captureWithText(page, /isn’t allowed to use the camera/, 'word-form-camera-denied');
});

test('details and playback', async ({ page }) => {
  await openSpaghetti(page);
  await captureScreen(page, 'word-details');

  await pressButton(page, 'Hear it grow');
  await pressButton(page, /^Pause sketti from/);
  await captureScreen(page, 'word-details-playing');

  await pressButton(page, 'View photo');
  await captureScreen(page, 'word-details-photo');
  await pressButton(page, 'Close Photo');

  await pressButton(page, 'Edit or delete');
  await captureWithText(page, 'Edit word', 'word-details-menu');
  await pressButton(page, 'Delete word');
  await captureWithText(page, 'Delete this word?', 'word-details-delete');
  await pressButton(page, 'Delete word');
  await captureWithText(page, 'Undo', 'word-deleted');
});

test('editing and History', async ({ page }) => {
  await openSpaghetti(page);
  await pressButton(page, 'Edit or delete');
  await pressButton(page, 'Edit word');
  await captureWithText(page, 'The real word', 'word-edit');

  await page.getByLabel('The real word').fill('banana');
  await pressButton(page, 'Save');
  await captureWithText(page, /joins the two/, 'word-edit-duplicate');
  await pressButton(page, 'Cancel');

  await page.getByLabel('The real word').fill('spaghetti');
  await page.getByLabel('Meaning or note').fill('Any noodle, a shoelace, and the garden hose.');
  await pressButton(page, 'Retake');
  await keepTake(page);
  await choosePhoto(page, SAMPLE_PHOTO);
  await expect(page.getByRole('button', { name: 'Choose photo' })).toBeEnabled();
  await pressButton(page, 'Save');
  await openTab(page, 'History');
  await runSql(
    page,
    `update history_events set author_id = 'other', author_name = 'Grandma' where type = 'edited'`,
  );
  await captureWithText(page, /^Grandma/, 'word-history');
});

test('version forms', async ({ page }) => {
  await openSpaghetti(page);
  await pressButton(page, 'New version');
  await captureWithText(page, 'Record how it sounds', 'version-new');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit sketti/);
  await captureWithText(page, 'Delete version', 'version-edit');
});

test('a word with one version and no recording', async ({ page }) => {
  await openWordList(page);
  await pressButton(page, /^hangaburger/);
  await expect(page.getByRole('heading', { name: '1 version' })).toBeVisible();
  await captureScreen(page, 'word-details-minimal');
  await pressButton(page, /^Edit hangaburger/);
  await pressButton(page, 'Delete version');
  await captureWithText(page, 'This is the only version', 'version-last');
});

const SPELLINGS = {
  long: [
    'supercalifragilisticexpialidociousandthensomemore',
    'a very long real word '.repeat(4).trim(),
    'A long note. '.repeat(20),
  ],
  rtl: ['مكلونة', 'معكرونة', 'כל אטרייה, ופעם אחת גם שרוך.'],
  cjk: ['とうもころし', 'とうもろこし', '黄色い食べものは、ぜんぶこれ。'],
} as const;

for (const [script, [childForm, correctWord, meaning]] of Object.entries(SPELLINGS)) {
  test(`a word in ${script} text`, async ({ page }) => {
    await openSpaghetti(page);
    await runSql(page, `update profiles set name = 'Wilhelmina Maximiliana von Hohenzollern'`);
    await pressButton(page, 'Edit or delete');
    await pressButton(page, 'Edit word');
    await fillWord(page, childForm, correctWord);
    await page.getByLabel('Meaning or note').fill(meaning);
    await captureScreen(page, `word-edit-${script}`);
    await pressButton(page, 'Save');
    await expect(page.getByRole('heading', { name: childForm })).toBeVisible();
    await captureScreen(page, `word-details-${script}`);

    await pressButton(page, 'Back');
    await pressButton(page, 'Add word');
    await fillWord(page, childForm, correctWord);
    await pressButton(page, 'Save');
    await captureWithText(page, /already has this word/, `word-form-duplicate-${script}`);
  });
}

test('a read-only word with a missing photo', async ({ page }) => {
  const wordId = await openSpaghetti(page);
  await runSql(page, `update words set photo_media_id = id where id = '${wordId}'`);
  await runSql(page, `update profiles set role = 'editor'`);
  await expect(page.getByRole('button', { name: 'New version' })).toBeHidden();
  await captureScreen(page, 'word-details-read-only');
  await openApp(page, `/words/${wordId}/edit`);
  await captureWithText(page, 'This journal is read-only', 'word-edit-read-only');
});

test('a word that does not exist', async ({ page }) => {
  await openApp(page, '/words/deleted');
  await captureWithText(page, 'This word isn’t here any more', 'word-details-not-found');
});

test('a word that does not load', async ({ page }) => {
  await openWordList(page);
  await expect(page.getByRole('button', { name: 'Play pasketti' })).toBeVisible();
  await breakJournalReads(page, 'reject');
  await pressButton(page, /^pasketti/);
  await captureWithText(page, 'This didn’t load', 'word-details-error');
});
