import { File, Paths } from 'expo-file-system';

import type { FileTransfer } from './Network';

export const expoFileTransfer: FileTransfer = {
  upload: (path, { url, headers, signal }) =>
    // A background session, the default on iOS, crashes when the file has gone.
    new File(Paths.document, path).upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
    }),
  async download(path, { url, headers, signal }) {
    const file = new File(Paths.cache, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, { idempotent: true, headers, signal });
  },
};
