import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { RandomAccessFile } from '@/services/files/FileStore';

import type { Yielder } from '../createYielder';
import { ArchiveError } from './ArchiveError';
import { MAX_ENTRY_BYTE_COUNT, ZIP_LIMITS } from './zipLimits';

// fflate reads a central directory only from a ZIP that is wholly in memory, so this module reads
// it from the file. The offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_PLACEHOLDER = 0xffff_ffff;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const ENCRYPTED_FLAG = 1;

// Deflate expands at most 1,032 times, which bounds the output of one step.
const INFLATE_STEP_BYTE_COUNT = 16 * 1024;

export interface ZipEntry {
  /** Decoded as UTF-8, which garbles a name in a legacy code page but keeps its ASCII. */
  name: string;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function readView(
  file: RandomAccessFile,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  if (offset + byteCount > file.byteCount) {
    throw new ArchiveError('damaged', `Offset ${offset + byteCount} is past ${file.byteCount}`);
  }
  const bytes = byteCount === 0 ? new Uint8Array() : await file.read(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getBytes(view: DataView, offset = 0, byteCount = view.byteLength): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + offset, byteCount);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInside = offset >= 0 && offset + record.byteCount <= view.byteLength;
  return isInside && view.getUint32(offset, true) === record.signature;
}

async function readCentralDirectory(
  file: RandomAccessFile,
): Promise<{ directory: DataView; entryCount: number }> {
  if (file.byteCount > ZIP_LIMITS.maxByteCount) {
    throw new ArchiveError('tooLarge', `byteCount ${file.byteCount} exceeds the ZIP limit`);
  }
  const tailByteCount = Math.min(file.byteCount, END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT);
  const tail = await readView(file, file.byteCount - tailByteCount, tailByteCount);
  let offset = tailByteCount - END_RECORD.byteCount;
  while (offset >= 0 && !hasRecord(tail, offset, END_RECORD)) offset -= 1;
  if (offset < 0) {
    const head = await readView(file, 0, Math.min(file.byteCount, 4));
    const isZip = head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
    throw new ArchiveError(isZip ? 'truncated' : 'notZip', 'The ZIP end record is missing');
  }

  const entryCount = tail.getUint16(offset + 10, true);
  const byteCount = tail.getUint32(offset + 12, true);
  const directoryOffset = tail.getUint32(offset + 16, true);
  const isZip64 = hasRecord(tail, offset - ZIP64_LOCATOR.byteCount, ZIP64_LOCATOR);
  if (isZip64 && entryCount === ZIP_LIMITS.maxEntryCount) {
    throw new ArchiveError('tooLarge', `entryCount exceeds ${ZIP_LIMITS.maxEntryCount}`);
  }
  if (directoryOffset === ZIP64_PLACEHOLDER) {
    throw new ArchiveError('unsupportedZip', 'The central directory uses ZIP64');
  }
  if (byteCount > MAX_ENTRY_BYTE_COUNT) {
    throw new ArchiveError('tooLarge', `The central directory has byteCount ${byteCount}`);
  }
  return { directory: await readView(file, directoryOffset, byteCount), entryCount };
}

export async function listZipEntries(
  file: RandomAccessFile,
  yieldIfDue: Yielder,
): Promise<ZipEntry[]> {
  const { directory, entryCount } = await readCentralDirectory(file);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const nameOffset = offset + CENTRAL_HEADER.byteCount;
    const nameByteCount = hasRecord(directory, offset, CENTRAL_HEADER)
      ? directory.getUint16(offset + 28, true)
      : Infinity;
    if (nameOffset + nameByteCount > directory.byteLength) {
      throw new ArchiveError('damaged', `Central directory entry ${entries.length} is invalid`);
    }
    entries.push({
      name: strFromU8(getBytes(directory, nameOffset, nameByteCount)),
      isEncrypted: (directory.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: directory.getUint16(offset + 10, true),
      crc32: directory.getUint32(offset + 16, true),
      compressedByteCount: directory.getUint32(offset + 20, true),
      byteCount: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    });
    const extraByteCount = directory.getUint16(offset + 30, true);
    offset = nameOffset + nameByteCount + extraByteCount + directory.getUint16(offset + 32, true);
    await yieldIfDue();
  }
  // Some writers let the 16-bit count overflow instead of using ZIP64.
  if (hasRecord(directory, offset, CENTRAL_HEADER)) {
    throw new ArchiveError(
      'tooLarge',
      `The central directory continues past ${entryCount} entries`,
    );
  }
  return entries;
}

async function inflateEntry(
  entry: ZipEntry,
  input: Uint8Array,
  yieldIfDue: Yielder,
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.byteCount);
  let outputOffset = 0;
  // `set` throws when the entry inflates past its declared size.
  const inflate = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < input.length; offset += INFLATE_STEP_BYTE_COUNT) {
    const endOffset = offset + INFLATE_STEP_BYTE_COUNT;
    try {
      inflate.push(input.subarray(offset, endOffset), endOffset >= input.length);
    } catch (error) {
      throw new ArchiveError('damaged', `Entry ${entry.name} does not inflate: ${error}`);
    }
    await yieldIfDue();
  }
  return output;
}

/** Returns the entry's content, which the caller must verify. */
export async function readZipEntry(
  file: RandomAccessFile,
  entry: ZipEntry,
  yieldIfDue: Yielder,
): Promise<Uint8Array> {
  const { name, method, isEncrypted, headerOffset } = entry;
  const maxByteCount = Math.max(entry.byteCount, entry.compressedByteCount);
  const isKnownMethod = method === STORED_METHOD || method === DEFLATE_METHOD;
  if (isEncrypted || !isKnownMethod || maxByteCount === ZIP64_PLACEHOLDER) {
    throw new ArchiveError('unsupportedZip', `Entry ${name} is encrypted, ZIP64 or not deflate`);
  }
  if (maxByteCount > MAX_ENTRY_BYTE_COUNT) {
    throw new ArchiveError('tooLarge', `Entry ${name} has byteCount ${maxByteCount}`);
  }
  const header = await readView(file, headerOffset, LOCAL_HEADER.byteCount);
  const headerByteCount =
    LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const content = await readView(file, headerOffset + headerByteCount, entry.compressedByteCount);
  const bytes = getBytes(content);
  return method === STORED_METHOD ? bytes : inflateEntry(entry, bytes, yieldIfDue);
}

/** fflate offers its CRC-32 only through an entry stream. */
export function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}
