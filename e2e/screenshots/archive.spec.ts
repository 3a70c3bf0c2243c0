import { expect, test, type Page } from '@playwright/test';

import { openIndexPage, printDictionary } from '../support/archive';
import { captureScreen } from '../support/captureScreen';
import { pickFile, saveSharedFile } from '../support/files';
import { loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';
import { openSampleWordList } from '../support/wordList';

const ARCHIVE_PATH = 'test/fixtures/archives/format-1.zip';

async function openExportAndImport(page: Page) {
  await openApp(page, '/settings');
  await loadSampleFamily(page);
  await pressButton(page, 'Export and import');
}

/** Makes the cache's `method` stall or fail from its call number `callCount` on. */
function breakCache(
  page: Page,
  method: 'openForWriting' | 'writeBytes',
  behavior: 'stall' | 'fail',
  callCount = 1,
) {
  return page.evaluate(
    ({ method, behavior, callCount }) => {
      const { cache } = devControls.application.journal;
      const original = cache[method];
      let remainingCount = callCount;
      cache[method] = (...parameters) => {
        if ((remainingCount -= 1) > 0) return original(...parameters);
        return new Promise((_, reject) => behavior === 'fail' && reject(new Error('ENOSPC')));
      };
    },
    { method, behavior, callCount },
  );
}

test('export and import', async ({ page }) => {
  await openExportAndImport(page);
  await captureScreen(page, 'archive-options');

  await pressButton(page, /^Export an archive/);
  await expect(page.getByText('archive is ready')).toBeVisible();
  await captureScreen(page, 'archive-export-ready');

  await openIndexPage(page, await saveSharedFile(page, 'Save or share'));
  await captureScreen(page, 'archive-index');
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.getByRole('link', { name: 'S', exact: true }).click();
  await captureScreen(page, 'archive-index-desktop');
});

test('dictionary', async ({ page }) => {
  await openExportAndImport(page);
  await pressButton(page, /^Print a dictionary/);
  await expect(page.getByText('dictionary is ready')).toBeVisible();
  await captureScreen(page, 'archive-dictionary-ready');
  await printDictionary(page, 'screenshots/dictionary.pdf');
});

test('export in parts, with a long name and a missing file', async ({ page }) => {
  await openExportAndImport(page);
  await runSql(
    page,
    `update profiles set name = 'Maximiliana Wolfeschlegelsteinhausenberg' where name = 'Mila'`,
  );
  await runSql(page, `update words set photo_media_id = id where correct_word = 'banana'`);
  // Every eighth file reports 4 GB, which starts a new part.
  await page.evaluate(() => {
    const { documents } = devControls.application.journal;
    const { getInfo } = documents;
    let callCount = 0;
    documents.getInfo = async (path) => {
      const info = await getInfo(path);
      return info && (callCount += 1) % 8 === 0 ? { ...info, byteCount: 4e9 } : info;
    };
  });
  await pressButton(page, /^Export an archive/);
  await expect(page.getByText('archive is ready')).toBeVisible();
  await captureScreen(page, 'archive-export-parts');
});

test('export progress and failure', async ({ page }) => {
  await openExportAndImport(page);
  await breakCache(page, 'openForWriting', 'stall');
  await pressButton(page, /^Export an archive/);
  await captureScreen(page, 'archive-export-progress');

  await pressButton(page, 'Cancel');
  await breakCache(page, 'openForWriting', 'fail');
  await pressButton(page, /^Export an archive/);
  await expect(page.getByText('out of space')).toBeVisible();
  await captureScreen(page, 'archive-export-error');
});

test('restore', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'archive-restore');

  await pickFile(page, /^Choose an archive/, 'test/fixtures/rules.json');
  await expect(page.getByText('That isn’t an archive')).toBeVisible();
  await captureScreen(page, 'archive-import-refused');

  await pickFile(page, 'Choose a file', ARCHIVE_PATH);
  await expect(page.getByText('words are here')).toBeVisible();
  await captureScreen(page, 'archive-import-result');

  await runSql(page, `update words set deleted_at = ${Date.now()}`);
  await pickFile(page, 'Import another archive', ARCHIVE_PATH);
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await captureScreen(page, 'archive-import-unchanged');
});

test('import progress without a child', async ({ page }) => {
  await openApp(page, '/settings/export');
  await captureScreen(page, 'archive-options-empty');

  await breakCache(page, 'writeBytes', 'stall', 8);
  await pickFile(page, /^Import an archive/, ARCHIVE_PATH);
  await expect(page.getByText('50%')).toBeVisible();
  await captureScreen(page, 'archive-import-progress');
});

test('sharing a recording', async ({ page }) => {
  await openSampleWordList(page);
  await pressButton(page, /^pasketti/);
  await pressButton(page, 'Share recording');
  await captureScreen(page, 'archive-share-recording');
});
