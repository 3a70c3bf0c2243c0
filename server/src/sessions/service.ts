import type { Caller } from '../access/repository.js';
import {
  computeSha256,
  generateRecoveryCode,
  generateToken,
  hashRecoveryCode,
} from '../access/secrets.js';
import { insertAccount, lockAccountByRecoveryCode } from '../accounts/repository.js';
import { convertReportToSubscription } from '../accounts/service.js';
import type { Context } from '../context.js';
import { runTransaction, type Executor } from '../database/client.js';
import { ApiError } from '../http/errors.js';
import {
  deleteOwnerSession,
  insertSession,
  listOwnerSessions,
  type NewSession,
} from './repository.js';
import type {
  CreateSessionRequest,
  NewAccountSession,
  OwnerSession,
  RecoverSessionRequest,
  SessionSummary,
} from './schemas.js';

export async function issueSession(
  executor: Executor,
  values: Pick<NewSession, 'accountId' | 'deviceName' | 'memberId' | 'profileId'>,
  now: number,
): Promise<{ token: string; sessionId: string }> {
  const token = generateToken();
  const session = await insertSession(executor, {
    ...values,
    tokenHash: computeSha256(token),
    createdAt: now,
    lastSeenAt: now,
  });
  return { token, sessionId: session.id };
}

export function createAccountSession(
  context: Context,
  { deviceName, subscription }: CreateSessionRequest,
): Promise<NewAccountSession> {
  const now = context.getTime();
  const recoveryCode = generateRecoveryCode();
  return runTransaction(context.database, async (transaction) => {
    const account = await insertAccount(transaction, {
      recoveryCodeHash: hashRecoveryCode(recoveryCode),
      ...convertReportToSubscription(subscription, now),
    });
    const session = await issueSession(transaction, { accountId: account.id, deviceName }, now);
    return { ...session, authorId: account.id, recoveryCode };
  });
}

export function recoverSession(
  context: Context,
  { deviceName, recoveryCode }: RecoverSessionRequest,
): Promise<OwnerSession> {
  const now = context.getTime();
  return runTransaction(context.database, async (transaction) => {
    const account = await lockAccountByRecoveryCode(transaction, hashRecoveryCode(recoveryCode));
    if (!account) throw new ApiError('invalid_recovery_code', 'No account has this recoveryCode');
    const session = await issueSession(transaction, { accountId: account.id, deviceName }, now);
    return { ...session, authorId: account.id };
  });
}

export async function listSessions(context: Context, caller: Caller): Promise<SessionSummary[]> {
  const sessions = await listOwnerSessions(context.database, caller.accountId);
  return sessions.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
    id,
    deviceName,
    createdAt,
    lastSeenAt,
    isCurrent: id === caller.sessionId,
  }));
}

export async function deleteSession(context: Context, caller: Caller, id: string): Promise<void> {
  if (!(await deleteOwnerSession(context.database, caller.accountId, id))) {
    throw new ApiError('not_found', 'The account has no session with this id');
  }
  context.realtime.disconnectSockets('session', id);
}
