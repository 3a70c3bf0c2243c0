import { expect, type Page } from '@playwright/test';

import { captureScreen, captureWhenShown } from '../support/captureScreen';
import { breakJournalReads, loadSampleFamily, runSql } from '../support/journal';
import { openApp } from '../support/openApp';
import { openTab } from '../support/openTab';
import { pressButton } from '../support/pressButton';
import {
  enterRecoveryCode,
  goOffline,
  grantSubscription,
  saveRecoveryCode,
  syncNow,
  test,
} from '../support/syncFixtures';

/** Queues the upload of three recordings again. */
const queueUploads = (page: Page) =>
  runSql(
    page,
    `insert into media_transfers (profile_id, word_id, media_id, kind, direction)
     select profile_id, word_id, audio ->> 'mediaId', 'audio', 'upload' from versions
     where child_form in ('pasketti', 'crocky-dial', 'ambliance')`,
  );

test('without a backup', async ({ openPhone }) => {
  const page = await openPhone('/settings/sync');
  await captureWhenShown(page, 'Keep every word safe', 'sync-not-subscribed');
  await grantSubscription(page);
  await captureWhenShown(page, 'Ready to sync', 'sync-ready');
  const pageWithoutServer = await openPhone('/settings/sync', '');
  await captureWhenShown(pageWithoutServer, 'Sync isn’t available', 'sync-no-server');
});

test('the first backup and its connection states', async ({ openPhone, server }) => {
  const page = await openPhone();
  const { profileIds } = await loadSampleFamily(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  let releaseUploads!: () => void;
  const uploadGate = new Promise<void>((resolve) => (releaseUploads = resolve));
  await page.route('**/media/**', async (route) => {
    if (route.request().url().includes(profileIds.Otto)) await uploadGate;
    await route.continue();
  });
  await grantSubscription(page);
  await captureWhenShown(page, 'Save your recovery code', 'recovery-code-new');
  await pressButton(page, 'Close');
  await captureWhenShown(page, /\d+ of \d+ recordings/, 'sync-syncing');
  releaseUploads();
  await pressButton(page, 'Show my code');
  await saveRecoveryCode(page);
  await captureWhenShown(page, /^Last synced/, 'sync-up-to-date');

  await goOffline(page);
  await queueUploads(page);
  await runSql(
    page,
    'delete from server_media where media_id in (select media_id from media_transfers)',
  );
  await captureWhenShown(page, 'You’re offline', 'sync-offline');

  // The header postpones the retry, which would change the screen during the capture.
  const headers = { 'Retry-After': '600', 'Access-Control-Expose-Headers': 'Retry-After' };
  await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 503, headers }));
  await page.context().setOffline(false);
  await captureWhenShown(page, 'Can’t reach the server', 'sync-unreachable');

  await page.unrouteAll();
  const json = { error: { code: 'storage_full', message: 'The account is at its quota' } };
  await page.route('**/media/**', (route) => route.fulfill({ status: 413, json }));
  await syncNow(page);
  await captureWhenShown(page, 'Cloud storage is full', 'sync-storage-full');

  await page.unrouteAll();
  await syncNow(page);
  await page.evaluate(() => devControls.billing.expireSubscription());
  await captureWhenShown(page, 'Sync is paused', 'sync-lapsed');

  await grantSubscription(page);
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await pressButton(page, 'Delete my cloud data');
  await captureWhenShown(page, 'Delete your cloud data?', 'sync-delete-confirm');
  await pressButton(page, 'Delete cloud data');
  await captureWhenShown(page, 'Sync is off', 'sync-turned-off');

  await breakJournalReads(page, 'reject');
  await syncNow(page);
  await captureWhenShown(page, 'This phone can’t save what arrives', 'sync-device-error');
});

test('recovery and phones', async ({ openPhone, server }) => {
  const page = await openPhone('/settings/sync');
  await loadSampleFamily(page);
  await grantSubscription(page);
  const savedCode = await saveRecoveryCode(page);
  await pressButton(page, 'Recovery code');
  await captureWhenShown(page, 'Get a new code', 'recovery-code-saved');
  await pressButton(page, 'Close');

  const secondPage = await openPhone();
  await pressButton(secondPage, 'Restore a backup');
  await captureWhenShown(secondPage, 'Enter a recovery code', 'recover-choices');
  await pressButton(secondPage, /^Enter a recovery code/);
  await captureWhenShown(secondPage, 'Enter your recovery code', 'recover-empty');
  await enterRecoveryCode(secondPage, '7Q2M-XK4D-9RTB-1HVN-C8WE-5ZGA');
  await captureWhenShown(secondPage, /doesn’t match a backup/, 'recover-wrong-code');
  await runSql(
    secondPage,
    `insert into profiles (id, name, color, created_at, updated_at)
     values ('${crypto.randomUUID()}', 'June', 'purple', 1, 1)`,
  );
  await enterRecoveryCode(secondPage, savedCode);
  await expect(secondPage.getByText(/^Last synced/)).toBeVisible();
  await captureWhenShown(secondPage, 'Back up June’s journal too?', 'sync-consent');
  await pressButton(secondPage, 'Keep it on this phone');
  await runSql(
    secondPage,
    `update synced_profiles set stop_reason =
       iif((select name from profiles where id = profile_id) = 'Mila', 'idConflict', 'deleted')`,
  );
  await captureWhenShown(secondPage, /is in another backup/, 'sync-profile-problems');

  await server.rotateEpoch();
  await syncNow(page);
  await captureWhenShown(page, 'Check your connected phones', 'sync-phone-review');
  await pressButton(page, 'Review phones');
  await captureWhenShown(page, 'Are these all yours?', 'phones-review');
  await pressButton(page, /^Disconnect Browser/);
  await captureWhenShown(page, 'Disconnect phone', 'phones-disconnect-confirm');
  await pressButton(page, 'Disconnect phone');
  await runSql(secondPage, 'update synced_profiles set stop_reason = null');
  await captureWhenShown(secondPage, 'This phone is no longer connected', 'sync-disconnected');
  await pressButton(secondPage, 'Back');
  await captureWhenShown(secondPage, 'Sync needs your attention', 'sync-attention');

  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, 'Connected phones');
  await captureWhenShown(page, 'Your phones didn’t load', 'phones-offline');
});

test('marks on words', async ({ openPhone }) => {
  const page = await openPhone();
  const { profileIds } = await loadSampleFamily(page);
  await grantSubscription(page);
  await saveRecoveryCode(page);
  await syncNow(page);
  await openApp(page, `/profiles/${profileIds.Mila}`);
  await expect(page.getByText('pasketti')).not.toHaveCount(0);
  await goOffline(page);
  await queueUploads(page);
  await runSql(page, `update words set has_conflict = 1 where correct_word = 'yellow'`);
  await runSql(
    page,
    `insert into media_transfers (profile_id, word_id, media_id, kind, direction)
     select profile_id, word_id, audio ->> 'mediaId', 'audio', 'download' from versions
     where child_form = 'hippo-pommus'`,
  );
  await expect(page.getByRole('button', { name: /on its way$/ })).toBeVisible();
  await captureScreen(page, 'sync-word-marks');

  for (const [word, text, name] of [
    [/^pasketti/, 'Saved here, waiting to sync.', 'sync-word-pending'],
    [/^lellow/, 'Changed on two phones', 'sync-word-conflict'],
    [/^hippo-pommus/, /The recording is on its way/, 'sync-word-incoming'],
  ] as const) {
    await pressButton(page, word);
    await captureWhenShown(page, text, name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^crocky-dial/);
  await pressButton(page, 'Edit or delete');
  await pressButton(page, 'Edit word');
  await page.getByLabel('Meaning or note').fill('Also alligators.');
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Meaning or note')).toBeHidden();
  await runSql(page, `update outbox set rejection_code = 'invalid_change'`);
  await captureWhenShown(page, 'This change didn’t sync', 'sync-word-rejected');
});
