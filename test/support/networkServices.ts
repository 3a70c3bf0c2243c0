import type { Network, OpenSocket } from '@/services/network/Network';
import type { StorageServices, SyncServices } from '@/services/Services';

import { createFetchFileTransfer } from '../../dev/standIns/fetchFileTransfer';

export interface ServerEndpoint {
  url: string;
  fetch: SyncServices['fetch'];
  openSocket: OpenSocket;
}

/** Stands between a device and the server. `forward` sends the request on. */
export type Interceptor = (request: Request, forward: SyncServices['fetch']) => Promise<Response>;

export interface TestNetwork extends Network {
  setOnline(isOnline: boolean): void;
  /** `<method> <path>` of every request that the device has started. */
  requests: string[];
  openSocketCount: number;
  interceptor: Interceptor | null;
}

type NetworkServices = Pick<SyncServices, 'serverUrl' | 'fetch' | 'fileTransfer' | 'openSocket'>;

/** Without `server` the device behaves like a build that has no server address. */
export function createTestNetworkServices(
  { documents, cache }: StorageServices,
  server?: ServerEndpoint,
): NetworkServices & { network: TestNetwork } {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  const network: TestNetwork = {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    requests: [],
    openSocketCount: 0,
    interceptor: null,
  };

  async function fetch(request: Request): Promise<Response> {
    network.requests.push(`${request.method} ${new URL(request.url).pathname}`);
    if (!isOnline || !server) throw new TypeError('Network request failed');
    return network.interceptor ? network.interceptor(request, server.fetch) : server.fetch(request);
  }

  return {
    serverUrl: server?.url ?? null,
    network,
    fetch,
    fileTransfer: createFetchFileTransfer({ documents, cache, fetch }),
    openSocket(url, token, socketListeners) {
      const closeSocket = server?.openSocket(url, token, socketListeners);
      network.openSocketCount += 1;
      return () => {
        network.openSocketCount -= 1;
        closeSocket?.();
      };
    },
  };
}
