import { openSocketIo } from '@/services/network/openSocketIo';

import type { MemoryServer } from '../../dev/server/createMemoryServer';
import type { ServerEndpoint } from '../support/networkServices';

/** Reaches a running server over HTTP and socket.io. */
export function createHttpEndpoint(url: string): ServerEndpoint {
  return { url, fetch: (request) => fetch(request), openSocket: openSocketIo };
}

/** Reaches the in-memory stand-in. Pass the result to `createTestServices`. */
export function createMemoryEndpoint(server: MemoryServer): ServerEndpoint {
  return {
    url: 'https://sync.example.test',
    fetch: server.fetch,
    openSocket: (_url, token, { onConnect, onProfileChanged, onRefused }) =>
      server.connectSocket(token, {
        onConnect,
        onProfileChanged,
        onDisconnect: onRefused,
        onError: onRefused,
      }),
  };
}
