import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { openIndexPage, printDictionary } from '../support/archive';
import { pickFile, saveSharedFile } from '../support/files';
import { loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';

const TRIM = { startMs: 400, endMs: 1000 };

async function openTrimmedWordList(page: Page) {
  await openApp(page);
  await loadSampleFamily(page);
  await runSql(
    page,
    `update versions set audio = json_set(audio, '$.trimStartMs', ${TRIM.startMs}, '$.trimEndMs', ${TRIM.endMs})
     where child_form = 'pasketti'`,
  );
  await pressButton(page, /^Mila/);
}

async function exportSampleArchive(page: Page) {
  await openTrimmedWordList(page);
  await pressButton(page, 'More');
  await pressButton(page, /^Export an archive/);
  return saveSharedFile(page, 'Save or share');
}

test('an exported archive restores on a new device', async ({ page, browser }) => {
  const archivePath = await exportSampleArchive(page);
  const newPage = await browser.newPage();

  await openApp(newPage);
  await pressButton(newPage, 'Restore a backup');
  await pickFile(newPage, /^Choose an archive/, archivePath);
  await pressButton(newPage, 'See the words');
  await pressButton(newPage, 'Play pasketti');

  await expect(newPage.getByRole('button', { name: 'Pause pasketti' })).toBeVisible();
});

test('index.html plays every recording from a file: URL', async ({ page }) => {
  await openIndexPage(page, await exportSampleArchive(page));
  await page.context().setOffline(true);
  const links = await page.getByRole('link', { name: /^Play / }).all();

  expect(links.length).toBeGreaterThan(10);
  for (const link of links) {
    await link.click();
    await page.waitForFunction(() => document.querySelector('audio')!.played.length > 0);
  }
});

test('index.html plays only the trimmed range', async ({ page }) => {
  await openIndexPage(page, await exportSampleArchive(page));

  await page.getByRole('link', { name: /^Play pasketti/ }).click();
  const playedRange = await page.waitForFunction(() => {
    const { paused, played, duration } = document.querySelector('audio')!;
    return paused && played.length > 0 && { start: played.start(0), end: played.end(0), duration };
  });

  const { start, end, duration } = (await playedRange.jsonValue()) as Record<string, number>;
  expect(start).toBeCloseTo(TRIM.startMs / 1000);
  expect(end).toBeGreaterThanOrEqual(TRIM.endMs / 1000);
  expect(end).toBeLessThan(duration);
});

test('index.html finds a word by an earlier form', async ({ page }) => {
  await openIndexPage(page, await exportSampleArchive(page));

  await page.getByRole('searchbox', { name: 'Search words' }).fill('GETTY');

  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['spaghetti']);
});

test('a shared recording decodes to its trimmed length', async ({ page }) => {
  await openTrimmedWordList(page);
  await pressButton(page, /^pasketti/);
  await pressButton(page, 'Share recording');

  const path = await saveSharedFile(page, /^pasketti, \d/);

  expect(basename(path)).toMatch(/^Mila says pasketti \(spaghetti\) [\d-]{10}\.m4a$/);
  const duration = await page.evaluate(
    async (bytes) =>
      (await new AudioContext().decodeAudioData(new Uint8Array(bytes).buffer)).duration,
    [...readFileSync(path)],
  );
  expect(duration * 1000).toBeCloseTo(TRIM.endMs - TRIM.startMs + 50, -2.3);
});

test('the dictionary prints as a cover and pages of words', async ({ page }) => {
  await openTrimmedWordList(page);
  await pressButton(page, 'More');
  await pressButton(page, /^Print a dictionary/);

  const pdf = await printDictionary(page, test.info().outputPath('dictionary.pdf'));

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length).toBeGreaterThan(1);
});
