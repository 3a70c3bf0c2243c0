import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import { test, type Page } from '@playwright/test';

import { pressButton } from './pressButton';

/** Unpacks the archive and opens its index.html from a file: URL. */
export async function openIndexPage(page: Page, archivePath: string) {
  const directory = test.info().outputPath('unpacked');
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  execFileSync('unzip', ['-q', archivePath, '-d', directory], { env });
  await page.goto(pathToFileURL(`${directory}/index.html`).href);
}

/** From the finished dictionary's screen, prints its pages to a PDF at `path`. */
export async function printDictionary(page: Page, path: string) {
  const [printPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Print or share'),
  ]);
  await printPage.waitForLoadState();
  await printPage.evaluate(() => document.fonts.ready);
  return printPage.pdf({ path, preferCSSPageSize: true });
}
