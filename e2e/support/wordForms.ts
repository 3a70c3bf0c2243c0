import { expect, type Page } from '@playwright/test';

import { pickFile } from './files';
import { pressButton } from './pressButton';
import { waitForTakeDuration } from './recording';

export async function fillWord(page: Page, childForm: string, correctWord: string) {
  await page.getByLabel(/^How .* says it$/).fill(childForm);
  await page.getByLabel('The real word').fill(correctWord);
}

export async function saveWord(page: Page, childForm: string, correctWord: string) {
  await fillWord(page, childForm, correctWord);
  await pressButton(page, 'Save');
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  await pickFile(page, 'Choose photo', { name: 'photo.png', mimeType: 'image/png', buffer });
}

/** The browser's camera reports that it is ready before its first frame arrives. */
export async function openCamera(page: Page) {
  await pressButton(page, 'Take photo');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}

/** Records at least `secondCount` seconds in a form's open recorder sheet, and keeps the take. */
export async function keepTake(page: Page, secondCount = 1) {
  await waitForTakeDuration(page, secondCount);
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Keep');
}
