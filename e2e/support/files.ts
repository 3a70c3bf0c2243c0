import { test, type FileChooser, type Page } from '@playwright/test';

import { pressButton } from './pressButton';

/** Presses the button that opens a file picker, and chooses `file`: a path or a payload. */
export async function pickFile(
  page: Page,
  name: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, name)]);
  await chooser.setFiles(file);
}

/** Presses the button that opens the share sheet, and returns the shared file's path. */
export async function saveSharedFile(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}
