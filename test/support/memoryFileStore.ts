import type { Clock } from '@/services/clock/Clock';
import type { FileStore } from '@/services/files/FileStore';

/** One device's files by URI. File stores and device stand-ins share it. */
export type MemoryDisk = Map<string, { bytes: Uint8Array; modifiedAt: number }>;

export function createMemoryFileStore(disk: MemoryDisk, root: string, clock: Clock): FileStore {
  const getUri = (path: string) => `file:///${root}/${path}`;
  const listUris = (directory: string) =>
    [...disk.keys()].filter((uri) => uri.startsWith(getUri(`${directory}/`)));
  const writeFile = (path: string, bytes: Uint8Array) =>
    void disk.set(getUri(path), { bytes, modifiedAt: clock.getTime() });
  const readFile = (uri: string) => {
    const file = disk.get(uri);
    if (!file) throw new Error(`File ${uri} does not exist`);
    return file;
  };

  return {
    getUri: async (path) => getUri(path),
    async getInfo(path) {
      const file = disk.get(getUri(path));
      return file ? { byteCount: file.bytes.length, modifiedAt: file.modifiedAt } : null;
    },
    listFileNames: async (directory) =>
      listUris(directory)
        .map((uri) => uri.slice(getUri(`${directory}/`).length))
        .filter((name) => !name.includes('/')),
    getDirectoryByteCount: async (directory) =>
      listUris(directory).reduce((byteCount, uri) => byteCount + readFile(uri).bytes.length, 0),
    async moveFromUri(sourceUri, path) {
      const file = readFile(sourceUri);
      disk.delete(sourceUri);
      disk.set(getUri(path), file);
    },
    readBytes: async (path) => readFile(getUri(path)).bytes,
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    async openForReading(path) {
      const { bytes } = readFile(getUri(path));
      return {
        byteCount: bytes.length,
        read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        close: async () => undefined,
      };
    },
    async openForWriting(path) {
      const chunks: Uint8Array[] = [];
      return {
        append: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => writeFile(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    deleteFile: async (path) => void disk.delete(getUri(path)),
    deleteDirectory: async (directory) => listUris(directory).forEach((uri) => disk.delete(uri)),
  };
}
