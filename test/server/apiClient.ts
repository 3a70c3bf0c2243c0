import { randomBytes } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/sync/apiSchema';

import { createProfileChange } from './changes';

type Schemas = components['schemas'];

export interface Endpoint {
  url: string;
  fetch?: (request: Request) => Promise<Response>;
}

export interface ProfileClient {
  api: Client<paths>;
  token: string;
  authorId: string;
  profileId: string;
  push(...changes: Schemas['Change'][]): Promise<Schemas['ChangeResult'][]>;
  /** Pulls the page after this client's cursor. */
  pull(): Promise<Schemas['PullResponse']>;
}

export function getData<Data>(result: { data?: Data; error?: Schemas['ErrorResponse'] }): Data {
  if (result.data === undefined) throw new Error(`Request failed: ${result.error?.error.code}`);
  return result.data;
}

export function createApi({ url, fetch }: Endpoint, token = ''): Client<paths> {
  return createClient({ baseUrl: url, fetch, headers: { authorization: `Bearer ${token}` } });
}

function createProfileClient(
  endpoint: Endpoint,
  identity: Pick<ProfileClient, 'token' | 'authorId' | 'profileId'>,
): ProfileClient {
  const { token, profileId } = identity;
  const api = createApi(endpoint, token);
  let since = '';
  return {
    ...identity,
    api,
    push: async (...changes) =>
      getData(await api.POST('/sync/push', { body: { profileId, changes } })).results,
    async pull() {
      const page = getData(
        await api.GET('/sync/pull', { params: { query: { profileId, since } } }),
      );
      since = page.cursor;
      return page;
    },
  };
}

export function createSubscriptionReport(unlimitedWords = true): Schemas['SubscriptionReport'] {
  const verifiedAt = Date.now();
  return { syncExpiresAt: verifiedAt + 365 * 86_400_000, unlimitedWords, verifiedAt };
}

/** Creates a subscribed account with one profile. */
export async function createOwner(
  endpoint: Endpoint,
): Promise<ProfileClient & Schemas['NewAccountSession']> {
  const body = { deviceName: 'Phone', subscription: createSubscriptionReport() };
  const session = getData(await createApi(endpoint).POST('/sessions', { body }));
  const profile = createProfileChange();
  const owner = createProfileClient(endpoint, { ...session, profileId: profile.recordId });
  await owner.push(profile);
  return { ...session, ...owner };
}

export async function createInvite({
  api,
  profileId,
}: ProfileClient): Promise<Schemas['Invite'] & { code: string }> {
  const code = randomBytes(16).toString('hex');
  const body = { profileId, code, ownerName: 'Ana' };
  return { ...getData(await api.POST('/invites', { body })), code };
}

export async function joinProfile(
  endpoint: Endpoint,
  code: string,
  clientSecret = randomBytes(16).toString('hex'),
): Promise<ProfileClient> {
  const result = await createApi(endpoint).POST('/invites/{code}/accept', {
    params: { path: { code } },
    body: { displayName: 'Grandma', clientSecret },
  });
  const { token, profileId, memberId } = getData(result);
  return createProfileClient(endpoint, { token, profileId, authorId: memberId });
}
