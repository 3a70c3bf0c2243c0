import { expect, test, type Page } from '@playwright/test';

import { captureScreen, captureWithText } from '../support/captureScreen';
import { failDatabaseWrites } from '../support/journal';
import { getButton, pressButton } from '../support/pressButton';
import { attachFixture, dragSlider, recordTake, waitForTakeDuration } from '../support/recording';
import { openSampleWordList } from '../support/wordList';

function setVisibility(page: Page, visibility: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

test('recording and reviewing', async ({ page }) => {
  await openSampleWordList(page, { hasUnlimitedWords: true });
  await recordTake(page, 'Record', 3);
  await dragSlider(page, /^Position in/, -20);
  await captureScreen(page, 'recorder-review');

  await pressButton(page, 'Retake');
  await waitForTakeDuration(page, 5);
  await captureScreen(page, 'recorder-recording');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await captureWithText(page, /was interrupted/, 'recorder-interrupted');

  await page.evaluate(() => {
    devControls.application.services.recorder.start = () => Promise.reject(new Error('Busy'));
  });
  await pressButton(page, 'Retake');
  await captureWithText(page, 'Your earlier recording is kept', 'recorder-retake-failed');

  await pressButton(page, 'Close');
  await pressButton(page, 'Record');
  await captureWithText(page, /couldn’t start/, 'recorder-start-failed');
});

test('a full disk', async ({ page }) => {
  await openSampleWordList(page, { hasUnlimitedWords: true });
  await pressButton(page, 'Record');
  await waitForTakeDuration(page, 1);
  await failDatabaseWrites(page);
  await pressButton(page, 'Stop recording');
  await captureWithText(page, 'Not saved yet', 'recorder-save-failed');
});

test('a denied microphone', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openSampleWordList(page, { hasUnlimitedWords: true });
  await pressButton(page, 'Record');
  await captureWithText(page, 'Microphone is off', 'recorder-denied');
  await pressButton(page, 'Continue without audio');
  await captureWithText(page, /will be saved without audio/, 'recording-card-denied');
});

test('the recording card and trimming', async ({ page }) => {
  await openSampleWordList(page, { hasUnlimitedWords: true });
  await pressButton(page, 'Add word');
  await attachFixture(page, 'silence-75s.m4a');
  await captureWithText(page, /is 1:15 long/, 'recording-card-refused');

  await recordTake(page, 'Record how it sounds', 3);
  await pressButton(page, 'Keep');
  await expect(getButton(page, 'Keep')).toBeHidden();
  await captureScreen(page, 'recording-card');

  await pressButton(page, 'Recording options');
  await captureWithText(page, 'Attach a file instead', 'recording-card-options');

  await pressButton(page, 'Trim');
  await dragSlider(page, 'Start', 60);
  await dragSlider(page, 'End', -70);
  await captureScreen(page, 'recording-trim');
});

test('recordings to name', async ({ page }) => {
  await openSampleWordList(page, { hasUnlimitedWords: true });
  await recordTake(page, 'Record');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add word');
  await attachFixture(page, 'aac.m4a');
  await expect(getButton(page, 'Play the recording')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, '2 recordings to name');
  await captureWithText(page, 'Mila · 2 recordings', 'drafts');

  await getButton(page, 'Add to a word').last().click();
  await captureWithText(page, 'Which word is it?', 'drafts-choose-word');
  await page.getByLabel('Find the word').fill('zebra');
  await captureWithText(page, 'No word matches', 'drafts-choose-word-no-results');
  await pressButton(page, 'Close');

  await getButton(page, /^Discard the/)
    .first()
    .click();
  await captureWithText(page, 'Discard this recording?', 'drafts-discard');
  await pressButton(page, 'Discard recording');
  await expect(page.getByText('Mila · 1 recording')).toBeVisible();
  await pressButton(page, /^Discard the/);
  await pressButton(page, 'Discard recording');
  await captureWithText(page, 'Nothing left to name', 'drafts-empty');
});
