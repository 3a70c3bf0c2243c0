import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import { authenticateToken, isOwner, requireSubscription } from '../access/service.js';
import type { Context } from '../context.js';
import { convertToApiError } from '../http/errorHandler.js';
import { ApiError } from '../http/errors.js';
import { MAX_JSON_BYTES } from '../limits.js';
import { AdapterPool } from './AdapterPool.js';

type Dependencies = Omit<Context, 'realtime'>;

const PROFILE_CHANGED = 'profile:changed';

/** Emits `profile:changed` to the sockets of every server process. */
export class Realtime {
  private readonly io: Server;
  private readonly adapterPool: AdapterPool;

  constructor(private readonly dependencies: Dependencies) {
    const { config, logger } = dependencies;
    this.adapterPool = new AdapterPool(config.DATABASE_URL, logger, () => this.resetConnections());
    this.io = new Server({
      // Without HTTP long-polling, a load balancer needs no sticky sessions.
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_JSON_BYTES,
      adapter: createAdapter(this.adapterPool.pool, {
        errorHandler: (error) => logger.warn({ error }, 'socket adapter failed'),
      }),
    });
    this.io.use((socket, next) => {
      this.joinRooms(socket).then(
        () => next(),
        (error: unknown) => {
          const { code, message } = convertToApiError(error, logger);
          next(Object.assign(new Error(message), { data: { code } }));
        },
      );
    });
    this.io.on('connection', (socket) => void this.verifyAccess(socket));
    this.io.on(PROFILE_CHANGED, (id: string, accountId: string) => this.emitLocally(id, accountId));
  }

  attach(httpServer: HttpServer): void {
    this.io.attach(httpServer);
  }

  /** Call after the commit. */
  emitProfileChanged({ id, accountId }: { id: string; accountId: string }): void {
    // A plain broadcast would reach this process's sockets only after a trip to PostgreSQL.
    this.emitLocally(id, accountId);
    this.io.serverSideEmit(PROFILE_CHANGED, id, accountId);
  }

  disconnectSockets(scope: 'account' | 'member' | 'session', id: string): void {
    this.io.in(`${scope}:${id}`).disconnectSockets(true);
  }

  /** Also closes the attached HTTP server, and waits for its open requests. */
  async close(): Promise<void> {
    await this.io.close();
    await this.adapterPool.close();
  }

  private emitLocally(id: string, accountId: string): void {
    this.io.local.to([`profile:${id}`, `owner:${accountId}`]).emit(PROFILE_CHANGED, id);
  }

  private async joinRooms(socket: Socket): Promise<void> {
    const caller = await authenticateToken(this.dependencies, socket.handshake.auth.token);
    requireSubscription(caller, this.dependencies.getTime());
    const roleRooms = isOwner(caller)
      ? [`owner:${caller.accountId}`]
      : [`profile:${caller.memberProfileId}`, `member:${caller.memberId}`];
    await socket.join([`account:${caller.accountId}`, `session:${caller.sessionId}`, ...roleRooms]);
  }

  /** A revocation during the handshake finds no connected socket, so check once more after it. */
  private async verifyAccess(socket: Socket): Promise<void> {
    try {
      await authenticateToken(this.dependencies, socket.handshake.auth.token);
    } catch (error) {
      // A client reconnects after a closed transport, but not after a disconnect.
      if (error instanceof ApiError) socket.disconnect(true);
      else socket.conn.close();
    }
  }

  /**
   * Events and revocations from other processes were missed. Closing the transports makes clients
   * reconnect, authenticate and pull.
   */
  private resetConnections(): void {
    for (const socket of this.io.of('/').sockets.values()) socket.conn.close();
  }
}
