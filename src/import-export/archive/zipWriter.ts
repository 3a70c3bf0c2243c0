import { Zip, ZipPassThrough } from 'fflate';

import type { RandomAccessFile, WritableFile } from '@/services/files/FileStore';

import type { Yielder } from '../createYielder';
import { ZIP_LIMITS } from './zipLimits';

// The checksum runs in JavaScript, so it takes this many bytes between yields.
const CHUNK_BYTE_COUNT = 64 * 1024;

// Info-ZIP reads names as UTF-8 only from a Unix archive, and then needs a file mode.
const UNIX_FILE = { os: 3, attrs: (0o100644 << 16) >>> 0 };

type EntrySource = Uint8Array | RandomAccessFile;

export interface ZipWriter {
  readonly byteCount: number;
  readonly entryCount: number;
  /** Writes `sources` one after another as one entry, and returns its CRC-32. */
  addEntry(path: string, ...sources: EntrySource[]): Promise<number>;
  /** Writes the central directory. The caller closes the file. */
  finish(): Promise<void>;
}

function readChunk(source: EntrySource, offset: number): Uint8Array | Promise<Uint8Array> {
  return 'read' in source
    ? source.read(offset, CHUNK_BYTE_COUNT)
    : source.subarray(offset, offset + CHUNK_BYTE_COUNT);
}

/** Entries are stored uncompressed: media does not shrink, and deflate is slow on Hermes. */
export function createZipWriter(output: WritableFile, yieldIfDue: Yielder): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await output.append(chunk);
      writer.byteCount += chunk.length;
    }
  }

  const writer = {
    byteCount: 0,
    entryCount: 0,
    async addEntry(path: string, ...sources: EntrySource[]) {
      const entry = Object.assign(new ZipPassThrough(path), UNIX_FILE);
      zip.add(entry);
      writer.entryCount += 1;
      for (const source of sources) {
        const byteCount = 'read' in source ? source.byteCount : source.length;
        for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
          entry.push(await readChunk(source, offset));
          await flushChunks();
          await yieldIfDue();
        }
      }
      entry.push(new Uint8Array(), true);
      await flushChunks();
      return entry.crc >>> 0;
    },
    async finish() {
      zip.end();
      await flushChunks();
      // fflate would continue as ZIP64, which an import refuses.
      const { byteCount, entryCount } = writer;
      if (byteCount > ZIP_LIMITS.maxByteCount || entryCount > ZIP_LIMITS.maxEntryCount) {
        throw new RangeError(
          `byteCount ${byteCount} or entryCount ${entryCount} exceeds ZIP_LIMITS`,
        );
      }
    },
  };
  return writer;
}
