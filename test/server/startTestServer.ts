import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_MESSAGE_ID = 0;

export interface TestServerOptions {
  /** Joins another test server's database instead of creating one. */
  databaseUrl?: string;
  /** Variables of server/.env.example, such as `PORT` or `ACCOUNT_QUOTA_BYTES`. */
  environment?: Record<string, string>;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** The server's clock is the system clock plus an offset. */
  getTime(): Promise<number>;
  advanceClock(durationMs: number): Promise<void>;
  runPurge(): Promise<void>;
  createDump(): Promise<void>;
  /** Returns every table to the last dump. The restore procedure calls `rotateEpoch` next. */
  restoreDump(): Promise<void>;
  rotateEpoch(): Promise<void>;
  getPeakMemoryBytes(): Promise<number>;
  /** Also drops the database, if this server created it. */
  stop(): Promise<void>;
}

interface Reply {
  id: number;
  result?: unknown;
  error?: string;
}

/** Starts the real server as a child process on loopback, on a new database, without rate limits. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('server/node_modules is missing. Run "npm ci --prefix server".');
  }
  const child = fork('test/childProcess.ts', [JSON.stringify(options)], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const exit = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const replyHandlers = new Map<number, (reply: Reply) => void>();
  child.on('message', (reply: Reply) => replyHandlers.get(reply.id)?.(reply));
  let lastMessageId = STARTUP_MESSAGE_ID;

  async function waitForReply<Result>(id: number): Promise<Result> {
    const reply = await Promise.race([
      new Promise<Reply>((resolve) => replyHandlers.set(id, resolve)),
      exit.then((): Reply => ({ id, error: `The test server exited with code ${child.exitCode}` })),
    ]);
    replyHandlers.delete(id);
    if (reply.error) throw new Error(reply.error);
    return reply.result as Result;
  }

  function sendCommand<Result>(name: keyof TestServer, argument?: number): Promise<Result> {
    lastMessageId += 1;
    child.send({ id: lastMessageId, name, argument });
    return waitForReply(lastMessageId);
  }

  return {
    ...(await waitForReply<Pick<TestServer, 'url' | 'databaseUrl'>>(STARTUP_MESSAGE_ID)),
    getTime: () => sendCommand('getTime'),
    advanceClock: (durationMs) => sendCommand('advanceClock', durationMs),
    runPurge: () => sendCommand('runPurge'),
    createDump: () => sendCommand('createDump'),
    restoreDump: () => sendCommand('restoreDump'),
    rotateEpoch: () => sendCommand('rotateEpoch'),
    getPeakMemoryBytes: () => sendCommand('getPeakMemoryBytes'),
    stop() {
      if (child.connected) child.disconnect();
      return exit;
    },
  };
}
