import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createWord } from '../test/changes.js';
import {
  createOwner,
  describeResponse,
  Device,
  useTestInstance,
  type Owner,
} from '../test/client.js';
import { holdProfileLock, waitForBlockedQueries } from '../test/database.js';

/** Provides the database and the test data. The processes under test run the production entry. */
const server = useTestInstance();
const APPLICATION_NAME = 'process_under_test';

function spawnScript(path: string, environment: object = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      PGAPPNAME: APPLICATION_NAME,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  return { child, exitCode };
}

async function startProcess() {
  const { child, exitCode } = spawnScript('src/main.ts');
  const [line] = await once(createInterface(child.stdout), 'line');
  const url = `http://127.0.0.1:${JSON.parse(line).port}`;
  const connectDevice = ({ token, profileId }: Device) =>
    new Device({ ...server, url }, token, profileId);
  return { child, exitCode, url, connectDevice };
}

async function terminateConnections() {
  await server.runSql(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and application_name = $1',
    [APPLICATION_NAME],
  );
}

let owner: Owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

describe('two processes', () => {
  async function connectFamily() {
    const editor = await owner.addEditor();
    const [first, second] = await Promise.all([startProcess(), startProcess()]);
    return {
      writer: first.connectDevice(owner),
      editor,
      reader: second.connectDevice(editor),
      ...(await editor.openSocket(second.url)),
    };
  }

  it('deliver a push on one to a socket on the other', async () => {
    const { writer, profileIds } = await connectFamily();
    await writer.addWord();
    await expect.poll(() => profileIds).toContain(owner.profileId);
  });

  it("close a removed member's socket on the other", async () => {
    const { writer, editor, disconnectReasons } = await connectFamily();
    await writer.removeMember(editor.authorId);
    await expect.poll(() => disconnectReasons).toEqual(['io server disconnect']);
  });

  it('survive losing their database connections more often than a pool has slots', async () => {
    const { writer, reader, socket, profileIds, disconnectReasons } = await connectFamily();
    for (let outageCount = 1; outageCount <= 3; outageCount += 1) {
      await terminateConnections();
      // The socket is made to reconnect, since it may have missed an event.
      await expect
        .poll(() => [disconnectReasons.length, socket.connected])
        .toEqual([outageCount, true]);
    }
    profileIds.length = 0;
    const { word } = await writer.addWord();
    await expect.poll(() => profileIds).toContain(owner.profileId);
    expect(await reader.findRecord(word)).toBeDefined();
  });
});

describe('one process', () => {
  it('answers 503 and stores nothing when a push loses its connection', async () => {
    const device = (await startProcess()).connectDevice(owner);
    const word = createWord();
    const releaseLock = await holdProfileLock(owner);
    const outcome = device.requestPush([word]).then(describeResponse);
    await waitForBlockedQueries(server, 1);
    await terminateConnections();
    await releaseLock();
    expect(await outcome).toBe('503 unavailable');
    expect(await device.findRecord(word)).toBeUndefined();
  });

  it('finishes an open push on SIGTERM, then exits with status 0', async () => {
    const { child, exitCode, url, connectDevice } = await startProcess();
    const { disconnectReasons } = await owner.openSocket(url);
    const releaseLock = await holdProfileLock(owner);
    const outcome = connectDevice(owner).requestPush([createWord()]).then(describeResponse);
    await waitForBlockedQueries(server, 1);
    child.kill('SIGTERM');
    await expect.poll(() => disconnectReasons).toEqual(['transport close']);
    await releaseLock();
    expect(await outcome).toBe('200');
    expect(await exitCode).toBe(0);
  });

  it('reports 503 from the health check without a database, and still shuts down', async () => {
    const { child, exitCode } = spawnScript('src/main.ts', {
      DATABASE_URL: server.databaseUrl.replace('lellow_test', 'missing'),
    });
    const [line] = await once(createInterface(child.stdout), 'line');
    expect((await fetch(`http://127.0.0.1:${JSON.parse(line).port}/health`)).status).toBe(503);
    child.kill('SIGTERM');
    expect(await exitCode).toBe(0);
  });

  it('refuses to start with an invalid variable', async () => {
    const { child, exitCode } = spawnScript('src/main.ts', { PORT: 'eighty' });
    expect(await text(child.stderr)).toContain('PORT');
    expect(await exitCode).toBe(1);
  });
});

describe('commands', () => {
  it('migrate an up-to-date database without an error', async () => {
    expect(await spawnScript('src/commands/migrate.ts').exitCode).toBe(0);
  });

  it('rotate the epoch', async () => {
    const { cursor } = await owner.pull();
    expect(await spawnScript('src/commands/rotateEpoch.ts').exitCode).toBe(0);
    await owner.requestPull(cursor).expect(409);
  });

  it('print one line in development when PostgreSQL is unreachable', async () => {
    const { child } = spawnScript('scripts/dev.ts', {
      DATABASE_URL: server.url.replace('http', 'postgres') + '/lellow',
    });
    expect(await text(child.stderr)).toMatch(/^[^\n]*set DATABASE_URL[^\n]*\n$/);
  });
});
