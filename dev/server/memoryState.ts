import { DAY_MS } from '@/domain/calendarDate';
import type { Cryptography } from '@/services/crypto/Cryptography';
import type { components } from '@/sync/apiSchema';

export type Schemas = components['schemas'];
export type SyncRecord = Schemas['SyncRecord'];

export interface Account {
  id: string;
  recoveryCode: string;
  subscription: Schemas['SubscriptionReport'];
}

export interface Session {
  id: string;
  account: Account;
  deviceName: string;
  createdAt: number;
  /** Absent for the owner. */
  membership?: { profile: Profile; member: Schemas['MemberRecord'] };
}

export interface Entry {
  data: SyncRecord;
  revision: number;
  timestampByField: Record<string, number>;
  /** The version and media ids that the author of the current deletion had seen. */
  seenIds?: string[];
}

export interface Profile {
  id: string;
  account: Account;
  epoch: string;
  revision: number;
  isDeleted: boolean;
  entries: Map<string, Entry>;
  resultByChangeId: Map<string, Schemas['ChangeResult']>;
  files: Map<string, { content: Uint8Array<ArrayBuffer>; sha256: string }>;
}

export interface Invite {
  profile: Profile;
  member: Schemas['MemberRecord'];
  clientSecret?: string;
}

export interface MemoryState {
  cryptography: Cryptography;
  getTime: () => number;
  quotaBytes: number;
  accounts: Set<Account>;
  sessionByToken: Map<string, Session>;
  profiles: Map<string, Profile>;
  inviteByCode: Map<string, Invite>;
  emitProfileChanged: (profile: Profile) => void;
}

export interface RouteRequest {
  request: Request;
  query: URLSearchParams;
  /** The `{id}` or `{code}` of the path. */
  parameter: string;
  token: string;
}

/** Returns a response, a JSON body for status 200, or nothing for status 204. */
export type RouteHandler = (state: MemoryState, request: RouteRequest) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(code);
  }
}

export function createJsonResponse(body: unknown, status: number): Response {
  const headers = { 'content-type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function getAuthorId(session: Session): string {
  return session.membership?.member.id ?? session.account.id;
}

export function getAccess(state: MemoryState, { subscription }: Account): 'active' | 'lapsed' {
  const expiresAt = subscription.syncExpiresAt ?? 0;
  const isActive = expiresAt > subscription.verifiedAt && state.getTime() < expiresAt + 7 * DAY_MS;
  return isActive ? 'active' : 'lapsed';
}

export function requireSubscription(state: MemoryState, account: Account): void {
  if (getAccess(state, account) === 'lapsed') throw new HttpError(403, 'subscription_lapsed');
}

export function authenticate(state: MemoryState, token: string): Session {
  const session = state.sessionByToken.get(token);
  if (!session) throw new HttpError(401, 'unauthorized');
  if (session.membership?.member.status === 'removed') throw new HttpError(403, 'member_removed');
  return session;
}

export function authenticateOwner(state: MemoryState, token: string): Session {
  const session = authenticate(state, token);
  if (session.membership) throw new HttpError(403, 'forbidden');
  return session;
}

export function listProfiles(state: MemoryState, session: Session): Profile[] {
  if (session.membership) return [session.membership.profile];
  return [...state.profiles.values()].filter(({ account }) => account === session.account);
}

export function authorizeProfile(state: MemoryState, session: Session, id: string): Profile {
  const profile = listProfiles(state, session).find((candidate) => candidate.id === id);
  if (!profile && (session.membership || state.profiles.has(id)))
    throw new HttpError(403, 'forbidden');
  if (!profile) throw new HttpError(404, 'profile_not_found');
  if (profile.isDeleted) throw new HttpError(410, 'profile_deleted');
  requireSubscription(state, session.account);
  return profile;
}

export function addProfileIfMissing(state: MemoryState, account: Account, id: string): Profile {
  const profile = state.profiles.get(id) ?? {
    id,
    account,
    epoch: state.cryptography.createId(),
    revision: 0,
    isDeleted: false,
    entries: new Map(),
    resultByChangeId: new Map(),
    files: new Map(),
  };
  state.profiles.set(id, profile);
  return profile;
}

/** Stores a record under the profile's next revision. */
export function writeRecord(profile: Profile, data: SyncRecord): Entry {
  const entry = profile.entries.get(data.id) ?? { data, revision: 0, timestampByField: {} };
  profile.revision += 1;
  profile.entries.set(data.id, Object.assign(entry, { data, revision: profile.revision }));
  return entry;
}

export function writeOwnerRecord(profile: Profile, displayName: string): void {
  writeRecord(profile, {
    entity: 'member',
    id: profile.account.id,
    displayName,
    role: 'owner',
    status: 'accepted',
    inviteExpiresAt: null,
  });
}

export function addSession(
  state: MemoryState,
  values: Omit<Session, 'id' | 'createdAt'>,
): { token: string; sessionId: string } {
  const token = state.cryptography.createId();
  const session = { ...values, id: state.cryptography.createId(), createdAt: state.getTime() };
  state.sessionByToken.set(token, session);
  return { token, sessionId: session.id };
}
