import { expect, test, type Page } from '@playwright/test';

import { loadSampleFamily } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';
import { getButton, pressButton } from '../support/pressButton';
import { recordTake } from '../support/recording';
import { saveWord } from '../support/wordForms';
import { createChild } from '../support/wordList';

const getDeliveredNotifications = (page: Page) =>
  page.evaluate(async () => (await devControls.notifications.getState()).delivered);
const setTime = (page: Page, time: string) =>
  page.evaluate((text) => devControls.clock.setTime(new Date(text).getTime()), time);

test('a whole free-tier flow requests nothing but the app’s own files', async ({
  page,
  baseURL,
}) => {
  const externalUrls: string[] = [];
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== baseURL) externalUrls.push(url.href);
  });
  page.on('websocket', (socket) => externalUrls.push(socket.url()));

  await openApp(page);
  await setTime(page, '2027-01-11T12:00');
  await createChild(page);

  await test.step('save five words, the first with a recording', async () => {
    await recordTake(page, 'Record');
    await pressButton(page, 'Keep');
    await saveWord(page, 'nana', 'banana');
    await expect(getButton(page, /^nana, banana/)).toBeVisible();
    for (const word of ['cat', 'dog', 'milk', 'moon']) {
      await pressButton(page, 'Add word');
      await saveWord(page, word, word);
      await expect(getButton(page, new RegExp(`^${word}, ${word}`))).toBeVisible();
    }
  });

  await test.step('a recording made at the limit survives the Paywall', async () => {
    await recordTake(page, 'Record');
    await pressButton(page, 'Keep');
    await saveWord(page, 'lellow', 'yellow');
    await expect(page.getByRole('heading', { name: 'Keep every word' })).toBeVisible();
    await openApp(page);
    await expect(getButton(page, '1 recording to name')).toBeVisible();
  });

  await test.step('a year later one reminder arrives, and its tap opens Memories', async () => {
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Reminder' }).click();
    await expect
      .poll(() => page.evaluate(() => devControls.notifications.listScheduledIds()))
      .toEqual(['memory-2028-01-11']);
    await setTime(page, '2028-01-11T19:00');
    expect(await getDeliveredNotifications(page)).toMatchObject([
      { body: 'Mila said “nana” for “banana”.' },
    ]);
    await page.evaluate(() => devControls.notifications.tapNotification('memory-2028-01-11'));
    await pressButton(page, 'Play nana');
    await expect(getButton(page, 'Pause nana')).toBeVisible();
  });

  expect(externalUrls).toEqual([]);
});

test('a purchase over the form saves the word and survives a reload', async ({ page }) => {
  await openApp(page);
  const { profileIds } = await loadSampleFamily(page);
  await openApp(page, `/profiles/${profileIds.Mila}`);
  await recordTake(page, 'Record');
  await pressButton(page, 'Keep');
  await saveWord(page, 'bisgetti', 'biscuit');

  await pressButton(page, /^Buy Unlimited words/);

  await expect(getButton(page, 'Play bisgetti')).toBeVisible();
  await expect(page).toHaveURL(`/profiles/${profileIds.Mila}`);
  await page.reload();
  await pressButton(page, 'Add word');
  await expect(page.getByRole('heading', { name: 'New word' })).toBeVisible();
});

test('a purchase continues to the form that was asked for', async ({ page }) => {
  await openApp(page);
  await loadSampleFamily(page);
  await pressButton(page, 'Add profile');

  await pressButton(page, /^Buy Extra profiles/);

  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page).toHaveURL('/');
});
