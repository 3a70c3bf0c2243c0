import type pg from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../database/client.js';

const POOL_SIZE = 3;

/**
 * The connections of the socket.io adapter, which holds one of them for LISTEN. When that one is
 * lost the adapter takes another, but neither releases the old one nor reports the gap.
 */
export class AdapterPool {
  readonly pool: pg.Pool;
  private readonly acquiredClients = new Set<pg.PoolClient>();
  private hasLostConnection = false;

  constructor(databaseUrl: string, logger: Logger, onListenResumed: () => void) {
    this.pool = createPool(databaseUrl, POOL_SIZE, logger);
    this.pool.on('acquire', (client) => this.acquiredClients.add(client));
    this.pool.on('release', (_error, client) => this.acquiredClients.delete(client));
    this.pool.on('connect', (client) => {
      client.on('end', () => {
        if (!this.acquiredClients.has(client)) return;
        this.hasLostConnection = true;
        client.release(true);
      });
      // The adapter's heartbeats guarantee a notification soon after LISTEN succeeds.
      client.once('notification', () => {
        if (this.hasLostConnection) onListenResumed();
        this.hasLostConnection = false;
      });
    });
  }

  /** Call after closing the adapter. */
  async close(): Promise<void> {
    await this.pool.end();
  }
}
