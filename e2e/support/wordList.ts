import type { Page } from '@playwright/test';

import { loadSampleFamily } from './journal';
import { openApp } from './openApp';
import { pressButton } from './pressButton';

/** From the first launch, creates Mila and opens her empty word list. */
export async function createChild(page: Page) {
  await pressButton(page, 'Create');
  await page.getByLabel('Name', { exact: true }).fill('Mila');
  await pressButton(page, 'Save');
  await pressButton(page, /^Mila/);
}

/** Starts the app with the sample family, and opens Mila's word list. */
export async function openSampleWordList(page: Page, { hasUnlimitedWords = false } = {}) {
  await openApp(page);
  const family = await loadSampleFamily(page);
  if (hasUnlimitedWords)
    await page.evaluate(() => devControls.billing.grantProducts('unlimitedWords'));
  await pressButton(page, /^Mila/);
  return family;
}
