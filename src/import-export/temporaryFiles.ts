import type { SharedFile, SharedFileType } from '@/services/sharing/Sharing';
import type { Journal } from '@/storage/Journal';

const TEMPORARY_DIRECTORY = 'transfers';

/** Each purpose has its own directory in the cache, so that one cannot delete another's files. */
type TemporaryPurpose = 'archive' | 'dictionary' | 'recording' | 'import';

export interface ExportedFile extends SharedFile {
  byteCount: number;
}

export interface ExportResult {
  files: ExportedFile[];
  /** Recordings and photos that were left out because this device lacks them. */
  missingFileCount: number;
}

export interface TransferOptions {
  /** Aborting it rejects the operation with `CancelledError`. */
  signal?: AbortSignal;
  /** Receives the completed share of the work, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Runs `operation` in an empty cache directory. On success its files stay until the next run. */
export async function runInTemporaryDirectory<Result>(
  { cache, cryptography }: Journal,
  purpose: TemporaryPurpose,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  await cache.deleteDirectory(`${TEMPORARY_DIRECTORY}/${purpose}`);
  // A cancelled run may still be cleaning up, so no two runs share a directory.
  const directory = `${TEMPORARY_DIRECTORY}/${purpose}/${cryptography.createId()}`;
  try {
    return await operation(directory);
  } catch (error) {
    await cache.deleteDirectory(directory);
    throw error;
  }
}

/** Call it at launch: another app can read a shared file long after the share sheet has closed. */
export function deleteTemporaryFiles({ cache }: Journal): Promise<void> {
  return cache.deleteDirectory(TEMPORARY_DIRECTORY);
}

/** Renames the cache files at `paths` to `stem`, numbered when there are several. */
export async function nameExportedFiles(
  { cache }: Journal,
  paths: string[],
  { stem, type }: { stem: string; type: SharedFileType },
): Promise<ExportedFile[]> {
  const files: ExportedFile[] = [];
  for (const [index, temporaryPath] of paths.entries()) {
    const suffix = paths.length > 1 ? ` (part ${index + 1} of ${paths.length})` : '';
    const name = `${stem}${suffix}.${type}`;
    const path = temporaryPath.replace(/[^/]+$/, () => name);
    const byteCount = (await cache.getInfo(temporaryPath))?.byteCount ?? 0;
    await cache.moveFromUri(await cache.getUri(temporaryPath), path);
    files.push({ uri: await cache.getUri(path), name, type, byteCount });
  }
  return files;
}
