import type { FileTransfer } from '@/services/network/Network';
import type { SyncServices } from '@/services/Services';

/** Transfers whole files through `fetch`, for file stores that have no native streaming. */
export function createFetchFileTransfer(
  services: Pick<SyncServices, 'documents' | 'cache' | 'fetch'>,
): FileTransfer {
  return {
    async upload(path, { url, headers, signal }) {
      const body = (await services.documents.readBytes(path)) as Uint8Array<ArrayBuffer>;
      const request = new Request(url, { method: 'PUT', headers, body, signal });
      const response = await services.fetch(request);
      return { status: response.status, body: await response.text() };
    },
    async download(path, { url, headers, signal }) {
      const response = await services.fetch(new Request(url, { headers, signal }));
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      await services.cache.writeBytes(path, bytes);
    },
  };
}
