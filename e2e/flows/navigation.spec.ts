import { expect, test, type Locator, type Page } from '@playwright/test';

import { loadSampleFamily } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';
import { openSampleWordList } from '../support/wordList';

async function swipeDown(page: Page, handle: Locator) {
  // `hover` waits until the sheet has stopped moving.
  await handle.hover();
  const { x, y, width } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 180, { steps: 8 });
  await page.mouse.up();
}

test('swiping down an edited form asks before it discards the text', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Create');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mila');

  await swipeDown(page, page.getByRole('heading', { name: 'New child' }));
  await swipeDown(page, page.getByRole('heading', { name: 'Discard changes?' }));

  await expect(page.getByText('Discard changes?')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Mila');
});

test('a later launch opens the last child’s words above the Children tab', async ({ page }) => {
  await openApp(page);
  await loadSampleFamily(page);
  await pressButton(page, /^Otto/);
  await expect(page.getByRole('heading', { name: 'Otto' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Otto' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Children' })).toBeVisible();
});

test('the search field keeps its focus while the results change', async ({ page }) => {
  await openSampleWordList(page);
  await page.getByRole('searchbox').pressSequentially('spaghettio');
  await expect(page.getByText('No words found')).toBeVisible();
  await page.keyboard.press('Backspace');

  await expect(page.getByRole('button', { name: /^pasketti, spaghetti/ })).toBeVisible();
});

test('Play all scrolls to a word that is below the screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSampleWordList(page);
  await pressButton(page, 'Play all');

  await expect(page.getByRole('slider', { name: /lellow/ })).toBeInViewport({ timeout: 30_000 });
});

test('the last row’s player opens in view', async ({ page }) => {
  await openSampleWordList(page);
  await page.getByRole('button', { name: 'Play lellow' }).hover();
  await page.mouse.wheel(0, 2000);
  await pressButton(page, 'Play mama');

  await expect(page.getByRole('slider')).toBeInViewport({ ratio: 1 });
});
