import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { Clock, Context } from './context.js';
import { createDatabase, createPool } from './database/client.js';
import { schedulePurge } from './maintenance/purge.js';
import { Realtime } from './realtime/Realtime.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  context: Context;
  /** Stops accepting connections, lets open requests finish, and closes the database pools. */
  stop: () => Promise<void>;
}

export async function startServer(
  config: Config,
  getTime: Clock,
  logger: Logger,
): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const dependencies = { config, getTime, logger, database: createDatabase(pool) };
  const realtime = new Realtime(dependencies);
  const context = { ...dependencies, realtime };

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  realtime.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopPurge = schedulePurge(context);

  async function stop(): Promise<void> {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // A keep-alive connection that becomes idle after close() would otherwise delay the shutdown.
    const interval = setInterval(() => httpServer.closeIdleConnections(), 50);
    await Promise.all([realtime.close(), stopPurge()]);
    clearTimeout(timeout);
    clearInterval(interval);
    await pool.end();
  }

  return { port: (httpServer.address() as AddressInfo).port, context, stop };
}

/** Runs the server on the system clock until SIGINT or SIGTERM. */
export async function runServerUntilSignal(
  config: Config,
  logger: Logger,
  onListening: (port: number) => void,
): Promise<void> {
  const server = await startServer(config, Date.now, logger);
  const signal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  onListening(server.port);
  await signal;
  await server.stop();
  logger.info('server stopped');
}
