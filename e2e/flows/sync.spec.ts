import { expect, type Page } from '@playwright/test';

import { pickFile } from '../support/files';
import { loadSampleFamily } from '../support/journal';
import { openTab } from '../support/openTab';
import { getButton, pressButton } from '../support/pressButton';
import { measurePlayback, MIN_SPEECH_PEAK, recordTake } from '../support/recording';
import {
  enterRecoveryCode,
  goOffline,
  grantSubscription,
  joinAs,
  readSharedText,
  saveRecoveryCode,
  test,
} from '../support/syncFixtures';
import { fillWord } from '../support/wordForms';
import { createChild } from '../support/wordList';

const LIVE_UPDATE_TIMEOUT_MS = 30_000;

async function recordWord(page: Page) {
  await recordTake(page, 'Record');
  await pressButton(page, 'Keep');
  await fillWord(page, 'pasketti', 'spaghetti');
}

async function attachPhoto(page: Page) {
  await pickFile(page, 'Choose photo', 'dev/sampleFamily/spaghetti.jpg');
  await expect(getButton(page, /^Remove photo/)).toBeVisible();
}

async function restoreBackup(page: Page, savedCode: string) {
  await pressButton(page, 'Restore a backup');
  await pressButton(page, /^Enter a recovery code/);
  await enterRecoveryCode(page, savedCode);
}

async function waitUntilSynced(page: Page) {
  await page.waitForFunction(() => {
    const { phase, incomingFileCount } = devControls.application.sync.status.getState();
    return phase === 'upToDate' && incomingFileCount === 0;
  });
}

async function expectAudiblePlayback(page: Page, buttonName: string | RegExp) {
  await waitUntilSynced(page);
  const output = await measurePlayback(page, buttonName);
  expect(output.endSeconds).toBeCloseTo(output.durationSeconds, 1);
  expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
}

async function expectDecodedPhoto(page: Page) {
  const image = page.getByRole('button', { name: /photo/i }).locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('acceptance 10: a child, word, recording and photo saved offline are pending, then sync', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await grantSubscription(phone);
  await goOffline(phone);

  await createChild(phone);
  await recordWord(phone);
  await attachPhoto(phone);
  await pressButton(phone, 'Save');
  await expect(getButton(phone, 'pasketti, spaghetti, Today, waiting to sync')).toBeVisible();

  await phone.context().setOffline(false);
  const savedCode = await saveRecoveryCode(phone);
  await expect(getButton(phone, 'pasketti, spaghetti, Today')).toBeVisible();

  const secondPhone = await openPhone();
  await restoreBackup(secondPhone, savedCode);
  await pressButton(secondPhone, /^Mila/);
  await expectAudiblePlayback(secondPhone, 'Play pasketti');
  await pressButton(secondPhone, /^pasketti, spaghetti/);
  await expectDecodedPhoto(secondPhone);
});

test('acceptance 11: a version that the invitee records appears and plays on the owner’s phone', async ({
  openPhone,
}) => {
  test.slow();
  const owner = await openPhone();
  await createChild(owner);
  await recordWord(owner);
  await pressButton(owner, 'Save');
  await pressButton(owner, 'More');
  await pressButton(owner, 'Share with family');
  await pressButton(owner, 'Get Sync & Sharing');
  await pressButton(owner, 'Buy yearly');
  await saveRecoveryCode(owner);
  await pressButton(owner, 'Invite someone');
  await owner.getByRole('textbox', { name: 'Your name' }).fill('Mum');
  const inviteMessage = await readSharedText(owner, 'Send invite');
  await pressButton(owner, 'Done');

  const landingPage = await owner.request.get(/http\S+/.exec(inviteMessage)![0]);
  const [, joinPath] = /lellow:\/(\/join\/\w+)/.exec(await landingPage.text())!;
  const invitee = await openPhone(joinPath);
  await joinAs(invitee, 'Grandma');
  await expect(getButton(owner, 'Remove Grandma')).toBeVisible();
  await pressButton(owner, 'Back');
  await pressButton(owner, /^pasketti, spaghetti/);

  await expectAudiblePlayback(invitee, 'Play pasketti');
  await pressButton(invitee, /^pasketti, spaghetti/);
  await pressButton(invitee, 'New version');
  await recordTake(invitee, 'Record how it sounds');
  await pressButton(invitee, 'Keep');
  await invitee.getByLabel('How Mila says it').fill('sketti');
  await pressButton(invitee, 'Save');

  await expect(getButton(owner, /^Play sketti from/)).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
  await expectAudiblePlayback(owner, /^Play sketti from/);
  await openTab(owner, 'History');
  await expect(owner.getByText(/^Grandma · Today/)).toBeVisible();
  await openTab(invitee, 'History');
  await expect(invitee.getByText(/^Mum · Today/)).toBeVisible();
});

test('the recovery code brings every child and file to an empty phone, where they play offline', async ({
  openPhone,
}) => {
  const lostPhone = await openPhone();
  await loadSampleFamily(lostPhone);
  await grantSubscription(lostPhone);
  const savedCode = await saveRecoveryCode(lostPhone);
  await waitUntilSynced(lostPhone);
  const readCards = (page: Page) => getButton(page, /^(Mila|Otto)/).allInnerTexts();
  const expectedCards = await readCards(lostPhone);
  await lostPhone.close();

  const newPhone = await openPhone();
  await restoreBackup(newPhone, savedCode);

  expect(expectedCards).toHaveLength(2);
  await expect.poll(() => readCards(newPhone)).toEqual(expectedCards);
  await waitUntilSynced(newPhone);
  await pressButton(newPhone, /^Mila/);
  await pressButton(newPhone, /^pasketti, spaghetti/);
  await expectDecodedPhoto(newPhone);
  await goOffline(newPhone);
  const output = await measurePlayback(newPhone, /^Play getty from/);
  expect(output.peak).toBeGreaterThan(MIN_SPEECH_PEAK);
});
