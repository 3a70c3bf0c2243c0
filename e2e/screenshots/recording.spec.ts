import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { failDatabaseWrites, loadSampleFamily } from '../support/journal';
import { openApp } from '../support/openApp';
import {
  attachFixture,
  dragSlider,
  getButton,
  recordTake,
  waitForTakeDuration,
} from '../support/recording';

async function openWordList(page: Page) {
  await openApp(page);
  await loadSampleFamily(page);
  await page.evaluate(() => devControls.billing.grantProducts('unlimitedWords'));
  await getButton(page, /^Mila/).click();
}

function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

async function captureState(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('recording and reviewing', async ({ page }) => {
  await openWordList(page);
  await recordTake(page, 'Record', 3);
  await dragSlider(page, /^Position in/, -20);
  await captureScreen(page, 'recorder-review');

  await getButton(page, 'Retake').click();
  await waitForTakeDuration(page, 5);
  await captureScreen(page, 'recorder-recording');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await captureState(page, /was interrupted/, 'recorder-interrupted');

  await page.evaluate(() => {
    devControls.application.services.recorder.start = () => Promise.reject(new Error('Busy'));
  });
  await getButton(page, 'Retake').click();
  await captureState(page, 'Your earlier recording is kept', 'recorder-retake-failed');

  await getButton(page, 'Close').click();
  await getButton(page, 'Record').click();
  await captureState(page, /couldn’t start/, 'recorder-start-failed');
});

test('a full disk', async ({ page }) => {
  await openWordList(page);
  await getButton(page, 'Record').click();
  await waitForTakeDuration(page, 1);
  await failDatabaseWrites(page);
  await getButton(page, 'Stop recording').click();
  await captureState(page, 'Not saved yet', 'recorder-save-failed');
});

test('a denied microphone', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openWordList(page);
  await getButton(page, 'Record').click();
  await captureState(page, 'Microphone is off', 'recorder-denied');
  await getButton(page, 'Continue without audio').click();
  await captureState(page, /will be saved without audio/, 'recording-card-denied');
});

test('the recording card and trimming', async ({ page }) => {
  await openWordList(page);
  await getButton(page, 'Add word').click();
  await attachFixture(page, 'silence-75s.m4a');
  await captureState(page, /is 1:15 long/, 'recording-card-refused');

  await recordTake(page, 'Record how it sounds', 3);
  await getButton(page, 'Keep').click();
  await expect(getButton(page, 'Keep')).toBeHidden();
  await captureScreen(page, 'recording-card');

  await getButton(page, 'Recording options').click();
  await captureState(page, 'Attach a file instead', 'recording-card-options');

  await getButton(page, 'Trim').click();
  await dragSlider(page, 'Start', 60);
  await dragSlider(page, 'End', -70);
  await captureScreen(page, 'recording-trim');
});

test('recordings to name', async ({ page }) => {
  await openWordList(page);
  await recordTake(page, 'Record');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add word').click();
  await attachFixture(page, 'aac.m4a');
  await expect(getButton(page, 'Play the recording')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, '2 recordings to name').click();
  await captureState(page, 'Mila · 2 recordings', 'drafts');

  await getButton(page, 'Add to a word').last().click();
  await captureState(page, 'Which word is it?', 'drafts-choose-word');
  await page.getByLabel('Find the word').fill('zebra');
  await captureState(page, 'No word matches', 'drafts-choose-word-no-results');
  await getButton(page, 'Close').click();

  await getButton(page, /^Discard the/)
    .first()
    .click();
  await captureState(page, 'Discard this recording?', 'drafts-discard');
  await getButton(page, 'Discard recording').click();
  await expect(page.getByText('Mila · 1 recording')).toBeVisible();
  await getButton(page, /^Discard the/).click();
  await getButton(page, 'Discard recording').click();
  await captureState(page, 'Nothing left to name', 'drafts-empty');
});
