import type { Caller } from '../access/repository.js';
import { generateRecoveryCode, hashRecoveryCode } from '../access/secrets.js';
import { isSubscriptionActive } from '../access/service.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/client.js';
import { SUBSCRIPTION_GRACE_MS } from '../limits.js';
import { listAccountProfiles, lockAccountProfiles } from '../profiles/repository.js';
import {
  deleteAccountRow,
  lockAccount,
  updateRecoveryCode,
  updateSubscription,
  type Subscription,
} from './repository.js';
import type { SubscriptionReport, SubscriptionState } from './schemas.js';

export function convertReportToSubscription(report: SubscriptionReport, now: number): Subscription {
  const expiresAt = report.syncExpiresAt ?? 0;
  return {
    syncAllowedUntil: expiresAt > report.verifiedAt ? expiresAt + SUBSCRIPTION_GRACE_MS : 0,
    unlimitedWords: report.unlimitedWords,
    // A time in the future would outrank every later report.
    subscriptionVerifiedAt: Math.min(report.verifiedAt, now),
  };
}

export async function reportSubscription(
  { database, getTime, realtime }: Context,
  caller: Caller,
  report: SubscriptionReport,
): Promise<SubscriptionState> {
  const now = getTime();
  const reported = convertReportToSubscription(report, now);
  const isStored = await updateSubscription(database, caller.accountId, reported);
  const current = isStored ? reported : caller;
  const isActive = isSubscriptionActive(current, now);

  const hasAccessChanged =
    isActive !== isSubscriptionActive(caller, now) ||
    current.unlimitedWords !== caller.unlimitedWords;
  if (hasAccessChanged) {
    for (const { id, isDeleted } of await listAccountProfiles(database, caller.accountId)) {
      if (!isDeleted) realtime.emitProfileChanged({ id, accountId: caller.accountId });
    }
  }
  return { access: isActive ? 'active' : 'lapsed', unlimitedWords: current.unlimitedWords };
}

export async function replaceRecoveryCode(context: Context, caller: Caller): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await updateRecoveryCode(context.database, caller.accountId, hashRecoveryCode(recoveryCode));
  return recoveryCode;
}

export async function deleteAccount(context: Context, { accountId }: Caller): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    // Waits for open writes in the usual lock order, so that the cascade cannot deadlock.
    await lockAccount(transaction, accountId);
    await lockAccountProfiles(transaction, accountId);
    await deleteAccountRow(transaction, accountId);
  });
  context.realtime.disconnectSockets('account', accountId);
}
