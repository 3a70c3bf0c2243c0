import { strToU8 } from 'fflate';

import { toCalendarDate } from '@/domain/calendarDate';
import { getMediaPath, MEDIA_EXTENSIONS } from '@/domain/media';
import type { Draft } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import type { WordBundle } from '@/storage/archiveRecords';
import type { Journal } from '@/storage/Journal';

import type { Yielder } from '../createYielder';
import { createPathAllocator } from '../fileNames';
import type { DateLabeler, KeepsakeStyle } from '../keepsakes/dictionary';
import { createIndexPage } from './indexPage';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_NAME,
  toArchiveWord,
  type ArchiveFile,
  type ArchiveMediaFile,
  type Manifest,
  type ManifestPage,
} from './manifest';
import type { MediaPathLookup, NamedMedia } from './mediaPaths';
import { CSV_HEADER, renderCsvRows } from './wordsCsv';
import type { ZipLimits } from './zipLimits';
import { createZipWriter } from './zipWriter';

// Small enough that validating one page does not block the UI.
const PAGE_RECORD_COUNT = 500;

export interface ExportContext {
  journal: Journal;
  profile: ProfileSummary;
  avatar: NamedMedia | undefined;
  style: KeepsakeStyle;
  labelDate: DateLabeler;
  yieldIfDue: Yielder;
}

/** One ZIP of an export. `media` lists only files that exist. */
export interface ArchivePart {
  /** An empty part accepts any size. */
  hasCapacityFor(addition: { byteCount: number; entryCount: number }, limits: ZipLimits): boolean;
  addWord(bundle: WordBundle, media: NamedMedia[]): Promise<void>;
  addDraft(draft: Draft, media: NamedMedia[]): Promise<void>;
  finish(isLastPart: boolean): Promise<void>;
  /** Safe to repeat, and to call without `finish`. */
  close(): Promise<void>;
}

const createEmptyPage = (): ManifestPage => ({ words: [], drafts: [], files: [] });

export async function openArchivePart(
  context: ExportContext,
  zipPath: string,
  partNumber: number,
): Promise<ArchivePart> {
  const { journal, profile, avatar, style, labelDate, yieldIfDue } = context;
  const { cache } = journal;
  // ZIP entries cannot interleave, so index.html and words.csv grow in files of their own.
  const [htmlPath, csvPath] = [`${zipPath}.html`, `${zipPath}.csv`];
  const zipFile = await cache.openForWriting(zipPath);
  const htmlFile = await cache.openForWriting(htmlPath);
  const csvFile = await cache.openForWriting(csvPath);
  const openFiles = [htmlFile, csvFile, zipFile];
  const zip = createZipWriter(zipFile, yieldIfDue);
  const allocatePath = createPathAllocator();
  const indexPage = createIndexPage(profile, style, labelDate);
  const pageFiles: ArchiveFile[] = [];
  let page = createEmptyPage();
  let pageText = { html: '', csv: '' };
  let pageRecordCount = 0;
  let textByteCount = 0;

  async function writeFile(path: string, bytes: Uint8Array): Promise<ArchiveFile> {
    const crc32 = await zip.addEntry(path, bytes);
    const sha256 = await journal.cryptography.calculateSha256(bytes);
    return { path, byteCount: bytes.length, crc32, sha256 };
  }

  async function writeMediaFile({ stem, ...reference }: NamedMedia): Promise<ArchiveMediaFile> {
    const bytes = await journal.documents.readBytes(getMediaPath(reference));
    const path = allocatePath(stem, MEDIA_EXTENSIONS[reference.kind]);
    return { ...reference, ...(await writeFile(path, bytes)) };
  }

  async function addMedia(media: NamedMedia[]): Promise<MediaPathLookup> {
    const paths = new Map<string, string>();
    for (const item of media) {
      const file = await writeMediaFile(item);
      page.files.push(file);
      paths.set(file.mediaId, file.path);
    }
    return (mediaId) => paths.get(mediaId ?? '');
  }

  async function flushPage(): Promise<void> {
    const path = `manifest/page-${String(pageFiles.length + 1).padStart(4, '0')}.json`;
    pageFiles.push(await writeFile(path, strToU8(JSON.stringify(page))));
    const [htmlBytes, csvBytes] = [strToU8(pageText.html), strToU8(pageText.csv)];
    await htmlFile.append(htmlBytes);
    await csvFile.append(csvBytes);
    textByteCount += htmlBytes.length + csvBytes.length;
    page = createEmptyPage();
    pageText = { html: '', csv: '' };
    pageRecordCount = 0;
  }

  async function countRecords(recordCount: number): Promise<void> {
    pageRecordCount += recordCount;
    if (pageRecordCount >= PAGE_RECORD_COUNT) await flushPage();
  }

  async function writeTextEntry(
    name: string,
    start: string,
    path: string,
    end = '',
  ): Promise<void> {
    const body = await cache.openForReading(path);
    try {
      await zip.addEntry(name, strToU8(start), body, strToU8(end));
    } finally {
      await body.close();
    }
    await cache.deleteFile(path);
  }

  async function closeFiles(fileCount = openFiles.length): Promise<void> {
    for (const file of openFiles.splice(0, fileCount)) await file.close();
  }

  return {
    hasCapacityFor: ({ byteCount, entryCount }, limits) =>
      pageFiles.length + pageRecordCount === 0 ||
      (zip.byteCount + textByteCount + byteCount <= limits.maxByteCount &&
        zip.entryCount + entryCount <= limits.maxEntryCount),

    async addWord(bundle, media) {
      const getPath = await addMedia(media);
      page.words.push(toArchiveWord(bundle));
      pageText.html += indexPage.renderWord(bundle, getPath);
      pageText.csv += renderCsvRows(bundle, labelDate, getPath);
      await countRecords(1 + bundle.versions.length + bundle.historyEvents.length);
    },

    async addDraft(draft, media) {
      const getPath = await addMedia(media);
      page.drafts.push({ audio: draft.audio, createdAt: draft.createdAt });
      pageText.html += indexPage.renderDraft(draft, getPath);
      await countRecords(1);
    },

    async finish(isLastPart) {
      if (pageRecordCount > 0) await flushPage();
      await closeFiles(openFiles.indexOf(zipFile));
      const { id, name, birthDate, color, avatarMediaId, createdAt, updatedAt } = profile;
      const manifest: Manifest = {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        exportedAt: journal.clock.getTime(),
        exporterRole: profile.role,
        partNumber,
        isLastPart,
        profile: { id, name, birthDate, color, avatarMediaId, createdAt, updatedAt },
        avatarFile: avatar ? await writeMediaFile(avatar) : null,
        pages: pageFiles,
      };
      const { start, end } = indexPage.renderFrame({
        avatarPath: manifest.avatarFile?.path,
        partNumber: partNumber === 1 && isLastPart ? null : partNumber,
        exportedOn: toCalendarDate(manifest.exportedAt),
      });
      await writeTextEntry('index.html', start, htmlPath, end);
      await writeTextEntry('words.csv', CSV_HEADER, csvPath);
      await zip.addEntry(MANIFEST_NAME, strToU8(JSON.stringify(manifest, null, 2)));
      await zip.finish();
      await closeFiles();
    },

    close: () => closeFiles(),
  };
}
