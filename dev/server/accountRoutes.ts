import type { operations } from '@/sync/apiSchema';

import {
  addProfileIfMissing,
  addSession,
  authenticate,
  authenticateOwner,
  createJsonResponse,
  getAccess,
  getAuthorId,
  listProfiles,
  HttpError,
  type MemoryState,
  type RouteHandler,
  type Schemas,
} from './memoryState';

type SessionRequest<Name extends 'createSession' | 'recoverSession'> =
  operations[Name]['requestBody']['content']['application/json'];

function normalizeRecoveryCode(code: string): string {
  return code.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

function createRecoveryCode({ cryptography }: MemoryState): string {
  const characters = normalizeRecoveryCode(cryptography.createId()).slice(-24);
  return characters.replace(/(.{4})(?!$)/g, '$1-');
}

export const accountRoutes = {
  async 'POST /sessions'(state, { request }) {
    const { deviceName, subscription }: SessionRequest<'createSession'> = await request.json();
    const id = state.cryptography.createId();
    const account = { id, recoveryCode: createRecoveryCode(state), subscription };
    state.accounts.add(account);
    const session = addSession(state, { account, deviceName });
    return createJsonResponse(
      { ...session, authorId: id, recoveryCode: account.recoveryCode },
      201,
    );
  },

  async 'POST /sessions/recover'(state, { request }) {
    const { deviceName, recoveryCode }: SessionRequest<'recoverSession'> = await request.json();
    const account = [...state.accounts].find(
      (item) => normalizeRecoveryCode(item.recoveryCode) === normalizeRecoveryCode(recoveryCode),
    );
    if (!account) throw new HttpError(401, 'invalid_recovery_code');
    const session = addSession(state, { account, deviceName });
    return createJsonResponse({ ...session, authorId: account.id }, 201);
  },

  'GET /sessions'(state, { token }): { sessions: Schemas['SessionSummary'][] } {
    const caller = authenticateOwner(state, token);
    const sessions = [...state.sessionByToken.values()]
      .filter(({ account, membership }) => account === caller.account && !membership)
      .map(({ id, deviceName, createdAt }) => ({
        id,
        deviceName,
        createdAt,
        lastSeenAt: createdAt,
        isCurrent: id === caller.id,
      }));
    return { sessions };
  },

  'DELETE /sessions/{id}'(state, { token, parameter }) {
    const { account } = authenticateOwner(state, token);
    const [revokedToken] =
      [...state.sessionByToken].find(
        ([, item]) => item.id === parameter && item.account === account,
      ) ?? [];
    if (!revokedToken) throw new HttpError(404, 'not_found');
    state.sessionByToken.delete(revokedToken);
  },

  'POST /account/recovery-code'(state, { token }) {
    const { account } = authenticateOwner(state, token);
    account.recoveryCode = createRecoveryCode(state);
    return { recoveryCode: account.recoveryCode };
  },

  'DELETE /account'(state, { token }) {
    const caller = authenticateOwner(state, token);
    state.accounts.delete(caller.account);
    for (const { id } of listProfiles(state, caller)) state.profiles.delete(id);
    for (const [otherToken, { account }] of state.sessionByToken) {
      if (account === caller.account) state.sessionByToken.delete(otherToken);
    }
  },

  async 'PUT /subscription'(state, { token, request }): Promise<Schemas['SubscriptionState']> {
    const caller = authenticateOwner(state, token);
    const { account } = caller;
    const report: Schemas['SubscriptionReport'] = await request.json();
    if (report.verifiedAt >= account.subscription.verifiedAt) account.subscription = report;
    listProfiles(state, caller).forEach(state.emitProfileChanged);
    return {
      access: getAccess(state, account),
      unlimitedWords: account.subscription.unlimitedWords,
    };
  },

  'GET /profiles'(state, { token }) {
    const caller = authenticate(state, token);
    const profiles = listProfiles(state, caller).map(
      ({ id, entries, isDeleted }): Schemas['ProfileSummary'] => {
        const data = entries.get(id)?.data;
        return {
          id,
          name: data?.entity === 'profile' ? data.name : null,
          role: caller.membership ? 'editor' : 'owner',
          access: isDeleted ? 'deleted' : getAccess(state, caller.account),
        };
      },
    );
    return { authorId: getAuthorId(caller), profiles };
  },

  'DELETE /profiles/{id}'(state, { token, parameter }) {
    const { account } = authenticateOwner(state, token);
    const profile = addProfileIfMissing(state, account, parameter);
    if (profile.account !== account) throw new HttpError(403, 'forbidden');
    profile.isDeleted = true;
    profile.entries.clear();
    profile.files.clear();
    state.emitProfileChanged(profile);
  },
} satisfies Record<string, RouteHandler>;
