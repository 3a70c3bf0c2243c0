import { expect, test } from '@playwright/test';

import { failDatabaseWrites } from '../support/journal';
import { openApp } from '../support/openApp';
import { getButton, pressButton } from '../support/pressButton';
import {
  attachFixture,
  dragSlider,
  measurePlayback,
  MIN_SPEECH_PEAK,
  recordTake,
  waitForTakeDuration,
} from '../support/recording';
import { saveWord } from '../support/wordForms';
import { createChild } from '../support/wordList';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createChild(page);
});

test('two recorded versions of a word both play after a reload', async ({ page }) => {
  await recordTake(page, 'Record');
  await pressButton(page, 'Keep');
  await saveWord(page, 'pasketti', 'spaghetti');

  await pressButton(page, /^pasketti, spaghetti/);
  await pressButton(page, 'New version');
  await recordTake(page, 'Record how it sounds', 3);
  await pressButton(page, 'Keep');
  await page.getByLabel('How Mila says it').fill('sketti');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Play sketti from/)).toBeVisible();

  await page.reload();
  const first = await measurePlayback(page, /^Play pasketti from/);
  const second = await measurePlayback(page, /^Play sketti from/);

  expect(first.uri).not.toBe(second.uri);
  for (const output of [first, second]) {
    expect(output.endSeconds).toBeGreaterThan(1.5);
    expect(output.endSeconds).toBeCloseTo(output.durationSeconds, 1);
    expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
  }
});

test('acceptance 5: a recording stops by itself at 60 s and plays back at about 60 s', async ({
  page,
}) => {
  test.slow();
  await pressButton(page, 'Record');
  await expect(page.getByText(/That’s a full minute/)).toBeVisible({ timeout: 90_000 });

  const output = await measurePlayback(page, 'Play the new recording');
  expect(Math.abs(output.endSeconds - 60)).toBeLessThan(2);
  expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
});

test('a swipe-down ends the take, which is still there after a reload', async ({ page }) => {
  await pressButton(page, 'Record');
  await waitForTakeDuration(page, 2);
  await page.getByRole('heading', { name: 'Listening to Mila' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();
  await expect(getButton(page, '1 recording to name')).toBeVisible();

  await page.reload();
  await pressButton(page, '1 recording to name');
  const output = await measurePlayback(page, /^Play the recording/);
  expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
});

test('a take that could not be saved is a draft after the next launch', async ({ page }) => {
  await expect(getButton(page, 'Record')).toBeVisible();
  const wordListUrl = page.url();
  await pressButton(page, 'Record');
  await waitForTakeDuration(page, 2);
  await failDatabaseWrites(page);
  await pressButton(page, 'Stop recording');
  await expect(page.getByText('Not saved yet')).toBeVisible();

  await page.goto(wordListUrl);
  await pressButton(page, '1 recording to name');
  const output = await measurePlayback(page, /^Play the recording/);
  expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
  const storedSeconds = Number(await page.getByRole('slider').getAttribute('aria-valuemax'));
  expect(Math.abs(storedSeconds - output.durationSeconds)).toBeLessThan(1.1);
});

test('an attached file plays only between the dragged trim handles', async ({ page }) => {
  await pressButton(page, 'Add word');
  await attachFixture(page, 'silence-60s.m4a');
  await pressButton(page, 'Recording options');
  await pressButton(page, 'Trim');
  await dragSlider(page, 'Start', 140);
  await dragSlider(page, 'End', -150);
  const readSeconds = async (name: string) =>
    Number(await page.getByRole('slider', { name }).getAttribute('aria-valuenow')) / 1000;
  const startSeconds = await readSeconds('Start');
  const endSeconds = await readSeconds('End');
  expect(startSeconds).toBeGreaterThan(20);
  expect(endSeconds).toBeLessThan(40);
  await pressButton(page, 'Done');
  await saveWord(page, 'pasketti', 'spaghetti');

  const output = await measurePlayback(page, 'Play pasketti');
  expect(output.startSeconds).toBeCloseTo(startSeconds, 1);
  expect(output.endSeconds).toBeGreaterThan(endSeconds - 0.1);
  expect(output.endSeconds).toBeLessThan(40);
});

test('dragging the waveform moves the start of playback', async ({ page }) => {
  await recordTake(page, 'Record', 4);
  await dragSlider(page, /^Position in/, 80);
  const output = await measurePlayback(page, 'Play the new recording');
  expect(output.startSeconds / output.durationSeconds).toBeGreaterThan(0.6);
});
