import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { createWord } from '../../test/changes.js';
import {
  createOwner,
  createRandomHex,
  createReport,
  describeResponse,
  Device,
  useTestInstance,
} from '../../test/client.js';
import { readAllTables } from '../../test/database.js';
import { openApiDocument } from '../openapi/document.js';

const server = useTestInstance();

const ROLES = [
  'owner',
  'editor',
  'removed member',
  'another family',
  'lapsed owner',
  'lapsed editor',
  'no token',
] as const;
type Role = (typeof ROLES)[number];

/** Returns a family, and a caller in the given role who addresses that family's profile. */
async function createScenario(role: Role) {
  const owner = await createOwner(server);
  const editor = await owner.addEditor();
  const invite = await owner.createInvite();
  const mediaId = randomUUID();
  await owner.upload(mediaId);
  if (role === 'removed member') await owner.removeMember(editor.authorId);
  if (role.startsWith('lapsed')) await owner.reportSubscription({ syncExpiresAt: null });

  let token = role.endsWith('owner') ? owner.token : editor.token;
  if (role === 'another family') token = (await createOwner(server)).token;
  if (role === 'no token') token = '';
  return { owner, editor, invite, mediaId, caller: new Device(server, token, owner.profileId) };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const FORBIDDEN = '403 forbidden';
const REMOVED = '403 member_removed';
const LAPSED = '403 subscription_lapsed';
const UNAUTHORIZED = '401 unauthorized';

// Each list is in the order of ROLES. Another family's token acts on its own account.
const listPublicOutcomes = (status: string) => ROLES.map(() => status);
const listOwnerOutcomes = (status: string, otherFamilyOutcome = status) => [
  status,
  FORBIDDEN,
  REMOVED,
  otherFamilyOutcome,
  status,
  FORBIDDEN,
  UNAUTHORIZED,
];
const listSubscriberOutcomes = (otherFamilyOutcome = FORBIDDEN) => [
  '200',
  '200',
  REMOVED,
  otherFamilyOutcome,
  LAPSED,
  LAPSED,
  UNAUTHORIZED,
];

const MATRIX: [
  route: string,
  expected: string[],
  send: (scenario: Scenario) => Promise<Response>,
][] = [
  ['GET /health', listPublicOutcomes('200'), ({ caller }) => caller.sendRequest('get', '/health')],
  [
    'POST /sessions',
    listPublicOutcomes('201'),
    ({ caller }) =>
      caller.sendRequest('post', '/sessions', {
        deviceName: 'x',
        subscription: createReport(server),
      }),
  ],
  [
    'POST /sessions/recover',
    listPublicOutcomes('201'),
    ({ caller, owner }) =>
      caller.sendRequest('post', '/sessions/recover', {
        deviceName: 'x',
        recoveryCode: owner.recoveryCode,
      }),
  ],
  [
    'GET /sessions',
    listOwnerOutcomes('200'),
    ({ caller }) => caller.sendRequest('get', '/sessions'),
  ],
  [
    'DELETE /sessions/{id}',
    listOwnerOutcomes('204', '404 not_found'),
    ({ caller, owner }) => caller.sendRequest('delete', `/sessions/${owner.sessionId}`),
  ],
  [
    'POST /account/recovery-code',
    listOwnerOutcomes('200'),
    ({ caller }) => caller.sendRequest('post', '/account/recovery-code'),
  ],
  [
    'DELETE /account',
    listOwnerOutcomes('204'),
    ({ caller }) => caller.sendRequest('delete', '/account'),
  ],
  ['PUT /subscription', listOwnerOutcomes('200'), ({ caller }) => caller.reportSubscription()],
  [
    'GET /profiles',
    ['200', '200', REMOVED, '200', '200', '200', UNAUTHORIZED],
    ({ caller }) => caller.sendRequest('get', '/profiles'),
  ],
  [
    'DELETE /profiles/{id}',
    listOwnerOutcomes('204', FORBIDDEN),
    ({ caller }) => caller.sendRequest('delete', `/profiles/${caller.profileId}`),
  ],
  [
    'POST /sync/push',
    listSubscriberOutcomes('409 profile_conflict'),
    ({ caller, owner }) => caller.requestPush([owner.profile, createWord()]),
  ],
  ['GET /sync/pull', listSubscriberOutcomes(), ({ caller }) => caller.requestPull()],
  ['PUT /media/{id}', listSubscriberOutcomes(), ({ caller }) => caller.upload(randomUUID())],
  ['GET /media/{id}', listSubscriberOutcomes(), ({ caller, mediaId }) => caller.download(mediaId)],
  [
    'HEAD /media/{id}',
    listSubscriberOutcomes().map((outcome) => outcome.slice(0, 3)),
    ({ caller, mediaId }) => caller.download(mediaId, 'head'),
  ],
  [
    'POST /invites',
    ['201', FORBIDDEN, REMOVED, FORBIDDEN, LAPSED, FORBIDDEN, UNAUTHORIZED],
    ({ caller }) => caller.requestInvite(),
  ],
  [
    'GET /invites/{code}',
    listPublicOutcomes('200'),
    ({ caller, invite }) => caller.sendRequest('get', `/invites/${invite.code}`),
  ],
  [
    'POST /invites/{code}/accept',
    ['200', '200', '200', '200', LAPSED, LAPSED, '200'],
    ({ caller, invite }) =>
      caller.sendRequest('post', `/invites/${invite.code}/accept`, {
        displayName: 'x',
        clientSecret: createRandomHex(),
      }),
  ],
  [
    'DELETE /members/{id}',
    listOwnerOutcomes('204', FORBIDDEN),
    ({ caller, invite }) => caller.removeMember(invite.memberId),
  ],
  [
    'DELETE /members/{id}',
    ['204', '204', REMOVED, FORBIDDEN, '204', '204', UNAUTHORIZED],
    ({ caller, editor }) => caller.removeMember(editor.authorId),
  ],
];

const SOCKET_OUTCOMES = [
  'connected',
  'connected',
  'member_removed',
  'connected',
  'subscription_lapsed',
  'subscription_lapsed',
  'unauthorized',
];

it('covers every operation of the OpenAPI document', () => {
  const routes = Object.entries(openApiDocument.paths ?? {}).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(MATRIX.map(([route]) => route))).toEqual(new Set(routes));
});

describe.each(ROLES.map((role, index) => [role, index] as const))('%s', (role, index) => {
  it.each(MATRIX.map(([route, outcomes, send]) => [route, outcomes[index] ?? '', send] as const))(
    '%s answers %s',
    async (_route, expected, send) => {
      await server.runSql('delete from accounts');
      const scenario = await createScenario(role);
      const initialTables = await readAllTables(server);
      expect(describeResponse(await send(scenario))).toBe(expected);
      if (expected.startsWith('4')) expect(await readAllTables(server)).toBe(initialTables);
    },
  );

  it(`socket: ${SOCKET_OUTCOMES[index]}`, async () => {
    const { caller } = await createScenario(role);
    expect((await caller.openSocket()).outcome).toBe(SOCKET_OUTCOMES[index]);
  });
});

describe("another family's token", () => {
  it.each(['/profiles', '/sessions'])('finds nothing of the family in GET %s', async (path) => {
    const { caller, owner } = await createScenario('another family');
    const { text } = await caller.sendRequest('get', path);
    expect(text).not.toMatch(new RegExp(`${owner.profileId}|${owner.sessionId}`));
  });

  it('leaves the family intact when it lapses and deletes its account', async () => {
    const { caller, owner } = await createScenario('another family');
    await caller.reportSubscription({ syncExpiresAt: null });
    await caller.sendRequest('delete', '/account');
    expect(await owner.findRecord(owner.profile)).toBeDefined();
  });
});
