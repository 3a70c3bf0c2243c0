import { Directory, File, FileMode } from 'expo-file-system';
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from './FileStore';

/**
 * `getRoot` is a function because the directories do not exist in every environment.
 * Listing, measuring and deleting use the legacy API: their cost grows with the journal, and the
 * current API has them only as synchronous calls, which block the JavaScript thread.
 */
export function createExpoFileStore(getRoot: () => Directory): FileStore {
  const getFile = (path: string): File => new File(getRoot(), path);
  const getDirectory = (path: string): Directory => new Directory(getRoot(), path);

  function createEmptyFile(path: string): File {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    getUri: async (path) => getFile(path).uri,
    async getInfo(path) {
      const file = getFile(path);
      return file.exists ? { byteCount: file.size, modifiedAt: file.lastModified ?? 0 } : null;
    },
    async listFileNames(path) {
      const directory = getDirectory(path);
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    async getDirectoryByteCount(path) {
      const info = await getInfoAsync(getDirectory(path).uri);
      return info.exists ? info.size : 0;
    },
    async moveFromUri(sourceUri, path) {
      const source = new File(sourceUri);
      const destination = getFile(path);
      // Overwriting a file with itself deletes it.
      if (source.uri === destination.uri) return;
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await source.move(destination, { overwrite: true });
    },
    readBytes: async (path) => getFile(path).bytes(),
    writeBytes: async (path, bytes) => createEmptyFile(path).write(bytes),
    async openForReading(path) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      return {
        byteCount: handle.size ?? 0,
        async read(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        close: async () => handle.close(),
      };
    },
    async openForWriting(path) {
      const handle = createEmptyFile(path).open();
      return {
        append: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    deleteFile: async (path) => deleteAsync(getFile(path).uri, { idempotent: true }),
    deleteDirectory: async (path) => deleteAsync(getDirectory(path).uri, { idempotent: true }),
  };
}
