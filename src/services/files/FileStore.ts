import type { Timestamp } from '@/domain/types';

export interface FileInfo {
  byteCount: number;
  modifiedAt: Timestamp;
}

export interface RandomAccessFile {
  readonly byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface WritableFile {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files under one root directory. Paths are relative to it and use `/`.
 * Every write creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns a URI for players, images and the share sheet. It must not be persisted. */
  getUri(path: string): Promise<string>;
  /** Returns null when the file does not exist. */
  getInfo(path: string): Promise<FileInfo | null>;
  /** Returns the file names in `directory`, which has no subdirectories; none when it is missing. */
  listFileNames(directory: string): Promise<string[]>;
  /** Returns the total size of the files under `directory`; 0 when it does not exist. */
  getDirectoryByteCount(directory: string): Promise<number>;
  /** Moves the file at `sourceUri`, from a device service or from `getUri`, to `path`. */
  moveFromUri(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openForReading(path: string): Promise<RandomAccessFile>;
  openForWriting(path: string): Promise<WritableFile>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes `directory` with its content. Does nothing when it does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}
