import type { Cryptography } from '@/services/crypto/Cryptography';
import type { paths } from '@/sync/apiSchema';

import { accountRoutes } from './accountRoutes';
import {
  authenticate,
  createJsonResponse,
  listProfiles,
  HttpError,
  requireSubscription,
  type MemoryState,
  type RouteHandler,
  type Schemas,
} from './memoryState';
import { sharingRoutes } from './sharingRoutes';
import { syncRoutes } from './syncRoutes';

type Method = 'get' | 'head' | 'post' | 'put' | 'delete';

/** Every operation of the API, so that a route missing here is a type error. */
type RouteKey = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends undefined ? never : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

const ROUTES: Record<RouteKey, RouteHandler> = {
  ...accountRoutes,
  ...sharingRoutes,
  ...syncRoutes,
  'GET /health': () => ({ status: 'ok' }),
};

export interface SocketHandlers {
  onConnect?: () => void;
  onProfileChanged?: (profileId: string) => void;
  /** The token was revoked. */
  onDisconnect?: () => void;
  /** The connection was refused. */
  onError?: (code: Schemas['ErrorCode']) => void;
}

export interface MemoryServer {
  fetch: (input: Request | string | URL, init?: RequestInit) => Promise<Response>;
  /** Returns a function that closes the socket. */
  connectSocket: (token: string, handlers: SocketHandlers) => () => void;
}

export interface MemoryServerOptions {
  cryptography: Cryptography;
  getTime?: () => number;
  /** The limit on the total size of an account's files. */
  quotaBytes?: number;
}

async function handleRequest(state: MemoryState, request: Request): Promise<Response> {
  const { pathname, searchParams: query } = new URL(request.url);
  const token = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
  for (const [key, handleRoute] of Object.entries(ROUTES)) {
    const pattern = new RegExp(`^${key.replace(/\{\w+\}/, '([^/]+)')}$`);
    const match = pattern.exec(`${request.method} ${pathname}`);
    if (!match) continue;
    const result = await handleRoute(state, { request, query, token, parameter: match[1] ?? '' });
    if (result instanceof Response) return result;
    return result ? createJsonResponse(result, 200) : new Response(null, { status: 204 });
  }
  throw new HttpError(404, 'not_found');
}

/**
 * A stand-in for the sync server, for screen tests. It trusts request shapes and file content, and
 * has no timed purge, rate limit or restore. contract.integration.test.ts runs against both.
 */
export function createMemoryServer(options: MemoryServerOptions): MemoryServer {
  const sockets = new Set<SocketHandlers & { token: string }>();

  function getErrorCode(check: () => void): Schemas['ErrorCode'] | undefined {
    try {
      check();
      return undefined;
    } catch (error) {
      if (error instanceof HttpError) return error.code;
      throw error;
    }
  }

  const state: MemoryState = {
    getTime: Date.now,
    quotaBytes: Infinity,
    ...options,
    accounts: new Set(),
    sessionByToken: new Map(),
    profiles: new Map(),
    inviteByCode: new Map(),
    emitProfileChanged(profile) {
      disconnectRevokedSockets();
      for (const socket of sockets) {
        const profiles = listProfiles(state, authenticate(state, socket.token));
        if (profiles.includes(profile)) socket.onProfileChanged?.(profile.id);
      }
    },
  };

  function disconnectRevokedSockets(): void {
    for (const socket of sockets) {
      if (!getErrorCode(() => authenticate(state, socket.token))) continue;
      sockets.delete(socket);
      socket.onDisconnect?.();
    }
  }

  return {
    async fetch(input, init) {
      try {
        return await handleRequest(state, new Request(input, init));
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        const { code, message, status } = error;
        return createJsonResponse({ error: { code, message } }, status);
      } finally {
        disconnectRevokedSockets();
      }
    },

    connectSocket(token, handlers) {
      const socket = { ...handlers, token };
      const code = getErrorCode(() =>
        requireSubscription(state, authenticate(state, token).account),
      );
      if (!code) sockets.add(socket);
      void Promise.resolve().then(() => (code ? socket.onError?.(code) : socket.onConnect?.()));
      return () => void sockets.delete(socket);
    },
  };
}
