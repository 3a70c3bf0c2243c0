import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { createEvent, createWord } from '../test/changes.js';
import {
  acceptInvite,
  createOwner,
  createRandomHex,
  Device,
  recoverSession,
  useTestInstance,
} from '../test/client.js';
import { readAllTables } from '../test/database.js';

let log = '';
const server = useTestInstance({
  environment: { LOG_LEVEL: 'debug' },
  logDestination: { write: (line) => (log += line) },
});
const secrets: string[] = [];

beforeAll(async () => {
  const owner = await createOwner(server);
  const { word } = await owner.addWord();
  const { code } = await owner.createInvite();
  const clientSecret = createRandomHex();
  await owner.sendRequest('get', `/invites/${code}`);
  await owner.sendRequest('get', `/invites/${code}/unknown`);
  const editor = new Device(
    server,
    (await acceptInvite(server, code, clientSecret)).body.token,
    owner.profileId,
  );
  await editor.push(createEvent(word, { newValue: 'yellow' }));
  await editor.upload(randomUUID());
  await editor.pull();
  await editor.sendRequest('post', '/sync/push', '{"correctWord": yellow}');
  const { token } = (await recoverSession(server, owner.recoveryCode)).body;
  const { recoveryCode } = (await owner.sendRequest('post', '/account/recovery-code')).body;

  // A database error quotes the statement's parameters and the failing row.
  await server.runSql('alter table records add constraint always_fails check (false) not valid');
  await owner.requestPush([createWord()]).expect(500);
  await server.runSql('alter table records drop constraint always_fails');

  const recoveryCodes = [owner.recoveryCode, recoveryCode].flatMap((text) => [
    text,
    text.replaceAll('-', ''),
  ]);
  secrets.push(owner.token, editor.token, token, code, clientSecret, ...recoveryCodes);
});

it('logs route patterns and the codes of failures', () => {
  expect(log).toContain('"route":"/invites/:code/accept"');
  expect(log).toContain('"code":"23514"');
});

it('logs no token, code, name, word or client address', () => {
  const content = ['Mila', 'Ana"', 'Grandma', 'Pixel', 'yellow', '"lellow', '127.0.0.1'];
  expect([...secrets, ...content].filter((text) => log.includes(text))).toEqual([]);
});

it('stores no secret in plain text', async () => {
  const tables = await readAllTables(server);
  expect(secrets.filter((secret) => tables.includes(secret))).toEqual([]);
});
