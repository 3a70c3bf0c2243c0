import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pickFile } from '../support/files';
import { failDatabaseWrites, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';
import { getButton, pressButton } from '../support/pressButton';

const FIXTURE_DIRECTORY = 'test/fixtures/word-lists';

/** Opens the screen for a child without words or a birth date, on the free tier. */
async function openImportScreen(page: Page, name = 'Mila') {
  await openApp(page);
  await loadSampleFamily(page);
  await runSql(page, 'delete from words');
  await runSql(page, `update profiles set birth_date = null, name = '${name}' where name = 'Mila'`);
  await pressButton(page, new RegExp(`^${name}`));
  await pressButton(page, 'Import a list');
  await expect(getButton(page, 'Paste a list')).toBeVisible();
}

async function chooseFile(page: Page, file: string | { name: string; text: string }) {
  await pickFile(
    page,
    /^Choose a file/,
    typeof file === 'string'
      ? `${FIXTURE_DIRECTORY}/${file}`
      : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.text) },
  );
}

test('a note, from typing to the result', async ({ page }) => {
  await openImportScreen(page);
  await captureScreen(page, 'import-list-source');

  await chooseFile(page, { name: 'words.xlsx', text: 'PK' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-list-workbook');

  await page
    .getByRole('textbox')
    .fill(
      'First words\n\n- nana = banana\n- wawa = water\n- getty = spaghetti\n- sketti = spaghetti\n- uh-oh',
    );
  await captureScreen(page, 'import-list-text');
  await pressButton(page, 'Preview the list');
  await page.getByRole('checkbox', { name: /^wawa/ }).click();
  await expect(getButton(page, 'Import 3 words')).toBeEnabled();
  await captureScreen(page, 'import-list-preview');

  await pressButton(page, /The real word$/);
  await expect(page.getByRole('radio', { name: 'Leave out' })).toBeVisible();
  await captureScreen(page, 'import-list-column');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Import 3 words');
  await expect(getButton(page, 'See the words')).toBeVisible();
  await captureScreen(page, 'import-list-result');
  await pressButton(page, 'See the words');
  await expect(page.getByText('sketti', { exact: true })).toBeVisible();
});

test('questions and a failed import', async ({ page }) => {
  await openImportScreen(page);
  await chooseFile(page, 'ambiguous-dates.csv');
  await page.getByRole('radio', { name: /Day first/ }).click();
  await captureScreen(page, 'import-list-questions');

  await page.getByRole('radio', { name: /^Today/ }).click();
  await failDatabaseWrites(page);
  await pressButton(page, 'Import 3 words');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-list-failure');
});

test('the word limit, long text and rows with problems', async ({ page }) => {
  await openImportScreen(page, 'Maximiliana Wolfeschlegelsteinhausen III');
  const text = [
    'Word,Says,Date,Note',
    'water,wawa,2025-02-14,"Also milk, juice and rain"',
    'water,wawa,2025-02-14,',
    'supercalifragilisticexpialidocious,soopacalafwajalisticespialadocious,2025-03-02,',
    'ماء,مبو,2025-03-04,',
    'りんご,んご,2025-03-05,',
    ...['ball', 'cup', 'shoe'].map((word) => `${word},,2025-04-01,`),
    'moon,moo,last spring,',
    'duck,guck,2125-04-01,',
    ',baba,2025-04-01,',
  ].join('\n');
  await chooseFile(page, { name: 'words.csv', text });
  await expect(getButton(page, 'Get Unlimited words')).toBeVisible();
  await captureScreen(page, 'import-list-limit');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('checkbox', { name: /^shoe/ })).toBeInViewport();
  await captureScreen(page, 'import-list-rows');

  await openTab(page, '3 problems');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'import-list-problems');
});

test('a long list', async ({ page }) => {
  await openImportScreen(page);
  await page.evaluate(() => devControls.billing.grantProducts('unlimitedWords'));
  const lines = Array.from({ length: 5000 }, (_, index) => `form ${index} = word ${index}`);
  await chooseFile(page, { name: 'words.txt', text: lines.join('\n') });
  await expect(getButton(page, 'Import 5,000 words')).toBeEnabled();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);

  // Holds the progress screen by delaying the result until the screenshot is taken.
  const release = await page.evaluateHandle(() => {
    const { database } = devControls.application.journal;
    const { write } = database;
    let resolveGate = () => {};
    const gate = new Promise<void>((resolve) => (resolveGate = resolve));
    database.write = (operation) => write(operation).finally(() => gate);
    return resolveGate;
  });
  await pressButton(page, 'Import 5,000 words');
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'import-list-progress');
  await release.evaluate((resolveGate) => resolveGate());
  await expect(page.getByText('5,000 new words')).toBeVisible({ timeout: 15000 });
});
