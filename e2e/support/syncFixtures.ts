import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { startTestServer, type TestServer } from '../../test/server/startTestServer';
import { saveSharedFile } from './files';
import { openApp } from './openApp';
import { pressButton } from './pressButton';

interface SyncFixtures {
  /** The real server, on a database of its own. */
  server: TestServer;
  /** Opens the app in a new browser context, which has its own storage. */
  openPhone: (path?: string, serverUrl?: string) => Promise<Page>;
}

export const test = baseTest.extend<SyncFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, runTest) {
    const server = await startTestServer();
    await runTest(server);
    await server.stop();
  },
  async openPhone({ browser, server }, runTest) {
    const contexts: BrowserContext[] = [];
    await runTest(async (path = '/', serverUrl = server.url) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript((url) => localStorage.setItem('dev.serverUrl', url), serverUrl);
      const page = await context.newPage();
      await openApp(page, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export function grantSubscription(page: Page) {
  return page.evaluate(() =>
    devControls.billing.grantProducts('syncYearly', 'unlimitedWords', 'extraProfiles'),
  );
}

/** A phone has its fonts in the bundle, whereas the preview fetches each one on first use. */
export async function goOffline(page: Page) {
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.context().setOffline(true);
}

export function syncNow(page: Page) {
  return page.evaluate(() => devControls.application.sync.syncNow());
}

/** Presses the button that opens the share sheet, and returns the text that it was given. */
export async function readSharedText(page: Page, buttonName: string) {
  return readFile(await saveSharedFile(page, buttonName), 'utf8');
}

/** Waits for the sheet that opens when sync starts, and returns the text that it saves. */
export async function saveRecoveryCode(page: Page) {
  const savedText = await readSharedText(page, 'Save to…');
  await pressButton(page, 'I’ve saved it');
  await expect(page.getByText('Save your recovery code')).toBeHidden();
  return savedText;
}

export async function enterRecoveryCode(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(text);
  await pressButton(page, 'Restore');
}

/** Creates an invite without the screens, and returns its code. */
export function createInviteCode(page: Page, profileId: string, inviteeName?: string) {
  return page.evaluate(
    async (invite) => {
      const { journal, sync } = devControls.application;
      await journal.preferences.update({ authorName: 'Mum' });
      return (await sync.createInvite(invite.profileId, invite.inviteeName)).code;
    },
    { profileId, inviteeName },
  );
}

export async function joinAs(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await pressButton(page, 'Join');
}
