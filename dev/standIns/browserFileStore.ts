import { del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStore } from '@/services/files/FileStore';

// Each file is a `File` in IndexedDB under `<root>/<path>`, so it survives a reload.
const urisByKey = new Map<string, string>();

const MIME_TYPES: Record<string, string> = { m4a: 'audio/mp4', jpg: 'image/jpeg' };

async function readFile(key: string): Promise<File> {
  const file = await get<File>(key);
  if (!file) throw new Error(`File ${key} does not exist`);
  return file;
}

async function writeFile(key: string, parts: (Blob | Uint8Array)[]): Promise<void> {
  const type = MIME_TYPES[key.slice(key.lastIndexOf('.') + 1)];
  await set(key, new File(parts as BlobPart[], key, { type }));
  urisByKey.delete(key);
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await keys<string>()).filter((key) => key.startsWith(prefix));
}

const readBlob = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

export function createBrowserFileStore(root: string): FileStore {
  const getKey = (path: string): string => `${root}/${path}`;
  return {
    async getUri(path) {
      const key = getKey(path);
      const uri = urisByKey.get(key) ?? URL.createObjectURL(await readFile(key));
      urisByKey.set(key, uri);
      return uri;
    },
    async getInfo(path) {
      const file = await get<File>(getKey(path));
      return file ? { byteCount: file.size, modifiedAt: file.lastModified } : null;
    },
    async listFileNames(directory) {
      const prefix = getKey(`${directory}/`);
      const relativePaths = (await listKeys(prefix)).map((key) => key.slice(prefix.length));
      return relativePaths.filter((path) => !path.includes('/'));
    },
    async getDirectoryByteCount(directory) {
      const files = await getMany<File>(await listKeys(getKey(`${directory}/`)));
      return files.reduce((byteCount, file) => byteCount + (file?.size ?? 0), 0);
    },
    async moveFromUri(sourceUri, path) {
      const sourceKey = [...urisByKey].find(([, uri]) => uri === sourceUri)?.[0];
      if (sourceKey === getKey(path)) return;
      await writeFile(getKey(path), [await readBlob(await (await fetch(sourceUri)).blob())]);
      if (sourceKey) await del(sourceKey);
    },
    readBytes: async (path) => readBlob(await readFile(getKey(path))),
    writeBytes: (path, bytes) => writeFile(getKey(path), [bytes]),
    async openForReading(path) {
      const file = await readFile(getKey(path));
      return {
        byteCount: file.size,
        read: (offset, byteCount) => readBlob(file.slice(offset, offset + byteCount)),
        close: async () => undefined,
      };
    },
    async openForWriting(path) {
      const parts: Blob[] = [];
      return {
        append: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
        close: () => writeFile(getKey(path), parts),
      };
    },
    deleteFile: (path) => del(getKey(path)),
    deleteDirectory: async (directory) => delMany(await listKeys(getKey(`${directory}/`))),
  };
}
