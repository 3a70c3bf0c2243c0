import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { exportArchive } from '@/import-export/archive/exportArchive';
import { importArchive } from '@/import-export/archive/importArchive';
import type { ZipLimits } from '@/import-export/archive/zipLimits';
import type { KeepsakeStyle } from '@/import-export/keepsakes/dictionary';
import type { TransferOptions } from '@/import-export/temporaryFiles';
import type { Journal } from '@/storage/Journal';
import { drafts, historyEvents, profiles, versions, words } from '@/storage/schema';

export const TEST_STYLE: KeepsakeStyle = {
  palette: { accent: '#009A93', text: '#00706B', tint: '#D4EEED', surface: '#E5F5F4' },
  formatDate: (date) => date,
};

/** Reads an exported file from a memory file store. */
export function readCacheFile(journal: Journal, uri: string) {
  return journal.cache.readBytes(uri.replace('file:///cache/', ''));
}

export async function exportParts(journal: Journal, profileId: string, partLimits?: ZipLimits) {
  const { files } = await exportArchive(journal, profileId, { style: TEST_STYLE, partLimits });
  return Promise.all(files.map(({ uri }) => readCacheFile(journal, uri)));
}

export async function exportBytes(journal: Journal, profileId: string) {
  return (await exportParts(journal, profileId))[0]!;
}

export async function importBytes(journal: Journal, bytes: Uint8Array, options?: TransferOptions) {
  await journal.cache.writeBytes('picked.zip', bytes);
  return importArchive(journal, await journal.cache.getUri('picked.zip'), options);
}

/** Unpacks `archive`, lets `edit` change its files, and packs them again with deflate. */
export function repackArchive(archive: Uint8Array, edit: (files: Unzipped) => Unzipped | void) {
  const files = unzipSync(archive);
  return zipSync(edit(files) ?? files);
}

export function editManifest(archive: Uint8Array, changes: object) {
  return repackArchive(archive, (files) => {
    const manifest = JSON.parse(strFromU8(files['manifest.json']!));
    files['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...changes }));
  });
}

/** Returns every row of the journal, and the SHA-256 of every media file. */
export async function dumpJournal(journal: Journal) {
  const fileHashes: Record<string, string> = {};
  for (const name of await journal.documents.listFileNames('media')) {
    const bytes = await journal.documents.readBytes(`media/${name}`);
    fileHashes[name] = await journal.cryptography.calculateSha256(bytes);
  }
  return journal.database.read(async (session) => ({
    profiles: await session.select().from(profiles).orderBy(profiles.id),
    // The order of the forms in `searchText` depends on the order of insertion.
    words: (await session.select().from(words).orderBy(words.id)).map((word) => ({
      ...word,
      searchText: word.searchText.split('\n').sort(),
    })),
    versions: await session.select().from(versions).orderBy(versions.id),
    historyEvents: await session.select().from(historyEvents).orderBy(historyEvents.id),
    drafts: await session.select().from(drafts).orderBy(drafts.id),
    fileHashes,
  }));
}
