import { expect } from '@playwright/test';

import { captureWhenShown } from '../support/captureScreen';
import { loadSampleFamily } from '../support/journal';
import { openApp } from '../support/openApp';
import { pressButton } from '../support/pressButton';
import {
  createInviteCode,
  goOffline,
  grantSubscription,
  joinAs,
  readSharedText,
  saveRecoveryCode,
  test,
} from '../support/syncFixtures';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

test('a family from the first invite to a removal', async ({ openPhone }) => {
  const owner = await openPhone('/settings');
  const { profileIds } = await loadSampleFamily(owner);
  await pressButton(owner, 'Shared members');
  await pressButton(owner, /^Mila/);
  await captureWhenShown(owner, 'Get Sync & Sharing', 'members-not-subscribed');
  await grantSubscription(owner);
  await saveRecoveryCode(owner);
  await captureWhenShown(owner, 'Invite someone', 'members-empty');
  await pressButton(owner, 'Invite someone');
  await captureWhenShown(owner, 'Send invite', 'invite-form');
  await owner.getByRole('textbox', { name: 'Your name' }).fill('Mum');
  const inviteMessage = await readSharedText(owner, 'Send invite');
  await captureWhenShown(owner, 'Your invite is ready', 'invite-ready');
  await pressButton(owner, 'Done');

  const member = await openPhone();
  await captureWhenShown(member, 'Join a family journal', 'join-first-launch');
  await pressButton(member, 'Join a family journal');
  await captureWhenShown(member, 'Invite link or code', 'join-paste');
  await pressButton(member, 'Join');
  await captureWhenShown(member, /isn’t a whole invite/, 'join-invalid');
  await member.getByRole('textbox', { name: 'Invite link or code' }).fill(inviteMessage);
  await member.route('**/sync/pull*', (route) => route.abort());
  await joinAs(member, 'Grandma');
  await captureWhenShown(member, 'Words are on their way', 'join-downloading');
  await member.unrouteAll();

  await createInviteCode(owner, profileIds.Mila, 'Great-great-aunt Maximiliana Fothergill');
  await captureWhenShown(owner, /^Great-great-aunt/, 'members-full');
  await pressButton(owner, 'Back');
  await captureWhenShown(owner, /^With Grandma/, 'members-overview');
  await pressButton(owner, 'Back');
  await captureWhenShown(owner, 'Up to date', 'members-settings');
  await pressButton(owner, /^Shared members/);
  await pressButton(owner, /^Mila/);

  await pressButton(member, 'More');
  await pressButton(member, 'Shared members');
  await captureWhenShown(member, 'Leave this journal', 'members-joined');
  await pressButton(member, 'Back');

  await owner.evaluate(() => devControls.billing.expireSubscription());
  await captureWhenShown(owner, 'Sharing is paused', 'members-lapsed');
  await captureWhenShown(member, /has ended/, 'read-only-lapsed');

  await grantSubscription(owner);
  await expect(member.getByText('This is a read-only copy')).toBeHidden();
  await pressButton(owner, 'Remove Grandma');
  await captureWhenShown(owner, 'Remove Grandma?', 'members-remove-confirm');
  await pressButton(owner, 'Remove member');
  await captureWhenShown(member, /has removed you/, 'read-only-removed');
  await pressButton(member, 'Remove this copy');
  await captureWhenShown(member, 'Remove copy', 'read-only-remove-confirm');
});

test('joining from a link', async ({ openPhone, server }) => {
  const owner = await openPhone();
  const { profileIds } = await loadSampleFamily(owner);
  await grantSubscription(owner);
  await saveRecoveryCode(owner);
  await captureWhenShown(owner, 'Join a family journal', 'join-children');
  const usedCode = await createInviteCode(owner, profileIds.Mila);
  const expiredCode = await createInviteCode(owner, profileIds.Mila);

  const member = await openPhone(`/join/${usedCode}`);
  await captureWhenShown(member, 'You’re invited', 'join-link');
  await goOffline(member);
  await joinAs(member, 'Grandma');
  await captureWhenShown(member, /You’re offline/, 'join-offline');
  await member.context().setOffline(false);
  await pressButton(member, 'Join');
  await expect(member.getByRole('heading', { name: 'Mila' })).toBeVisible();

  const secondInvitee = await openPhone(`/join/${usedCode}`);
  await joinAs(secondInvitee, 'Grandpa');
  await captureWhenShown(secondInvitee, 'This invite has been used', 'join-used');
  await server.advanceClock(INVITE_LIFETIME_MS);
  await openApp(secondInvitee, `/join/${expiredCode}`);
  await pressButton(secondInvitee, 'Join');
  await captureWhenShown(secondInvitee, 'This invite has expired', 'join-expired');
});
