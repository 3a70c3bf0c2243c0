import { expect, test, type Page } from '@playwright/test';

import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';
import { choosePhoto, keepTake, openCamera, saveWord } from '../support/wordForms';
import { createChild } from '../support/wordList';

async function openNewWordForm(page: Page) {
  await createChild(page);
  await pressButton(page, 'Add word');
}

async function saveTestWord(page: Page) {
  await saveWord(page, 'nana', 'banana');
  await expect(page.getByText('Word saved')).toBeVisible();
}

async function takePhoto(page: Page) {
  await openCamera(page);
  await pressButton(page, 'Shutter');
  await pressButton(page, 'Use photo');
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
}

async function createPng(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')!.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

function listStoredPhotos(page: Page) {
  return page.evaluate(async () => {
    const { documents } = devControls.application.journal;
    const fileNames = await documents.listFileNames('media');
    return Promise.all(
      fileNames
        .filter((fileName) => fileName.endsWith('.jpg'))
        .map(async (fileName) => {
          const bytes = await documents.readBytes(`media/${fileName}`);
          const { width, height } = await createImageBitmap(new Blob([bytes as BlobPart]));
          return { width, height, isJpeg: bytes[0] === 0xff && bytes[1] === 0xd8 };
        }),
    );
  });
}

test('acceptance 10: offline, a child and a word with audio and a photo are saved', async ({
  page,
  context,
}) => {
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Create' })).toBeVisible();
  await context.setOffline(true);

  await openNewWordForm(page);
  await pressButton(page, 'Record how it sounds');
  // The slider counts whole seconds, and must stay above 0 for longer than a polling interval.
  await keepTake(page, 3);
  await takePhoto(page);
  await saveTestWord(page);

  await pressButton(page, /^nana/);
  await pressButton(page, 'View photo');
  await expect(
    page.getByRole('img', { name: 'Photo', exact: true }).locator('img'),
  ).toHaveJSProperty('complete', true);
  await pressButton(page, 'Close Photo');
  await pressButton(page, 'Play nana');
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('a camera photo is stored as a JPEG of at most 1600 px', async ({ page }) => {
  await openApp(page);
  await openNewWordForm(page);
  await takePhoto(page);
  await saveTestWord(page);

  const photos = await listStoredPhotos(page);
  expect(photos).toMatchObject([{ isJpeg: true }]);
  expect(Math.max(photos[0]!.width, photos[0]!.height)).toBeLessThanOrEqual(1600);
});

for (const [width, height, expectedSize] of [
  [4000, 3000, { width: 1600, height: 1200 }],
  [1800, 3600, { width: 800, height: 1600 }],
  [300, 200, { width: 300, height: 200 }],
] as const) {
  test(`a ${width} x ${height} library photo is stored at ${expectedSize.width} x ${expectedSize.height}`, async ({
    page,
  }) => {
    await openApp(page);
    await openNewWordForm(page);
    await choosePhoto(page, await createPng(page, width, height));
    await expect(page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
    await saveTestWord(page);

    expect(await listStoredPhotos(page)).toEqual([{ ...expectedSize, isJpeg: true }]);
  });
}

test('the calendar scrolls into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openNewWordForm(page);

  await pressButton(page, /^Heard on/);

  await expect(page.getByRole('radiogroup', { name: 'Date picker' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Heard on/ })).toBeInViewport();
});
