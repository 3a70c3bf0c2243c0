import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { parseJson } from '@/domain/parseJson';
import type { Cryptography } from '@/services/crypto/Cryptography';
import type { RandomAccessFile } from '@/services/files/FileStore';

import type { Yielder } from '../createYielder';
import { ArchiveError } from './ArchiveError';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  formatSchema,
  MANIFEST_NAME,
  manifestPageSchema,
  manifestSchema,
  type ArchiveFile,
  type Manifest,
  type ManifestPage,
} from './manifest';
import { calculateCrc32, listZipEntries, readZipEntry, type ZipEntry } from './zipReader';

const UNSAFE_PATH = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

export interface ArchiveReader {
  manifest: Manifest;
  /** Returns the file's content after verifying its SHA-256. */
  readFile(file: ArchiveFile): Promise<Uint8Array>;
  readPage(file: ArchiveFile): Promise<ManifestPage>;
}

function assertSafePath(path: string): void {
  if (UNSAFE_PATH.test(path)) {
    throw new ArchiveError('unsafePath', `Path ${path} is outside the archive`);
  }
}

function validateJson<Value>(schema: z.ZodType<Value>, json: unknown, path: string): Value {
  const { data, error } = schema.safeParse(json);
  if (error) throw new ArchiveError('damaged', `${path} is invalid: ${z.prettifyError(error)}`);
  return data;
}

async function readManifest(
  [entry, ...otherEntries]: ZipEntry[],
  readEntry: (entry: ZipEntry) => Promise<Uint8Array>,
): Promise<Manifest> {
  if (!entry) throw new ArchiveError('foreignZip', `${MANIFEST_NAME} is missing`);
  const bytes = await readEntry(entry);
  if (calculateCrc32(bytes) !== entry.crc32) {
    throw new ArchiveError('damaged', `${entry.name} does not match its CRC-32`);
  }
  const json = parseJson(strFromU8(bytes));
  const formatVersion = formatSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) {
    throw new ArchiveError('foreignZip', `${entry.name} lacks format ${FORMAT_NAME}`);
  }
  if (otherEntries.length > 0) {
    throw new ArchiveError('multipleArchives', `There are ${otherEntries.length + 1} manifests`);
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new ArchiveError('newerFormat', `formatVersion ${formatVersion} > ${FORMAT_VERSION}`);
  }
  return validateJson(manifestSchema, json, entry.name);
}

const getContentKey = ({ byteCount, crc32 }: ZipEntry | ArchiveFile): string =>
  `${byteCount}:${crc32}`;

/** Files are found by content, because other ZIP tools re-encode or replace non-ASCII names. */
async function groupByContent(
  entries: ZipEntry[],
  yieldIfDue: Yielder,
): Promise<Map<string, ZipEntry[]>> {
  const groups = new Map<string, ZipEntry[]>();
  for (const entry of entries) {
    const group = groups.get(getContentKey(entry));
    if (group) group.push(entry);
    else groups.set(getContentKey(entry), [entry]);
    await yieldIfDue();
  }
  return groups;
}

/** Reads only the central directory and the manifest, so most refusals are immediate. */
export async function openArchive(
  zipFile: RandomAccessFile,
  cryptography: Cryptography,
  yieldIfDue: Yielder,
): Promise<ArchiveReader> {
  const readEntry = (entry: ZipEntry): Promise<Uint8Array> =>
    readZipEntry(zipFile, entry, yieldIfDue);
  const entries = await listZipEntries(zipFile, yieldIfDue);
  const manifestEntries: ZipEntry[] = [];
  for (const entry of entries) {
    assertSafePath(entry.name);
    // Packing an unpacked archive again usually puts everything inside one more directory.
    if (entry.name.split(/[/\\]/).pop() === MANIFEST_NAME) manifestEntries.push(entry);
    await yieldIfDue();
  }
  const manifest = await readManifest(manifestEntries, readEntry);
  const entriesByContent = await groupByContent(entries, yieldIfDue);

  function findCandidates(file: ArchiveFile): ZipEntry[] {
    assertSafePath(file.path);
    const candidates = entriesByContent.get(getContentKey(file));
    if (!candidates) throw new ArchiveError('damaged', `No entry has the content of ${file.path}`);
    return candidates;
  }

  async function readFile(file: ArchiveFile): Promise<Uint8Array> {
    for (const entry of findCandidates(file)) {
      const bytes = await readEntry(entry);
      if ((await cryptography.calculateSha256(bytes)) === file.sha256) return bytes;
    }
    throw new ArchiveError('damaged', `${file.path} does not match sha256 ${file.sha256}`);
  }

  return {
    manifest,
    readFile,
    async readPage(file) {
      const json = parseJson(strFromU8(await readFile(file)));
      const page = validateJson(manifestPageSchema, json, file.path);
      page.files.forEach(findCandidates);
      return page;
    },
  };
}
