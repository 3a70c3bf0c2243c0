import { fromByteArray } from 'base64-js';

import type { PageLayout } from '@/services/printer/Printer';
import type { Services } from '@/services/Services';
import { forEachWordBundle, listWordIds } from '@/storage/archiveRecords';
import type { Journal } from '@/storage/Journal';
import { getMediaUri } from '@/storage/mediaFiles';
import { requireProfile } from '@/storage/profileQueries';

import { createYielder } from '../createYielder';
import {
  nameExportedFiles,
  runInTemporaryDirectory,
  type ExportResult,
  type TransferOptions,
} from '../temporaryFiles';
import {
  createDateLabeler,
  getKeepsakeFileStem,
  listShownVersions,
  type KeepsakeStyle,
} from './dictionary';
import { renderPrintedDictionary, type PrintedEntry } from './printedDictionary';

// A web view holds a whole volume, with its photos decoded, while it prints.
export const MAX_VOLUME_WORD_COUNT = 2500;
export const MAX_VOLUME_PHOTO_COUNT = 300;
// About 300 dpi at the printed size.
const PHOTO_SIDE_PX = 480;
const AVATAR_SIDE_PX = 900;

const A4_LAYOUT: PageLayout = { width: 595, height: 842, margin: 44 };
const LETTER_LAYOUT: PageLayout = { width: 612, height: 792, margin: 44 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'PR'];

interface DictionaryOptions extends TransferOptions {
  style: KeepsakeStyle;
  /** The device's ISO 3166 region, which selects the paper size. */
  regionCode: string | null;
}

/** Prints the profile's live words from A to Z, as one PDF or several volumes. */
export function exportDictionary(
  journal: Journal,
  { printer, photoEncoder }: Pick<Services, 'printer' | 'photoEncoder'>,
  profileId: string,
  { style, regionCode, signal, onProgress }: DictionaryOptions,
): Promise<ExportResult> {
  return runInTemporaryDirectory(journal, 'dictionary', async (directory) => {
    const yieldIfDue = createYielder(signal);
    const profile = await journal.database.read((session) => requireProfile(session, profileId));
    const wordIds = await listWordIds(journal, profileId, { includesDeleted: false });
    const layout = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_LAYOUT : A4_LAYOUT;
    const labelDate = createDateLabeler(profile, style);
    let missingFileCount = 0;

    async function readPhoto(mediaId: string | null, maxSidePx: number): Promise<string | null> {
      if (mediaId === null) return null;
      const uri = await getMediaUri(journal, { mediaId, kind: 'photo' });
      // One photo that does not decode must not fail the whole export.
      const thumbnailUri =
        uri && (await photoEncoder.encodePhoto(uri, maxSidePx).catch(() => null));
      if (!thumbnailUri) {
        missingFileCount += 1;
        return null;
      }
      const path = `${directory}/thumbnail.jpg`;
      await journal.cache.moveFromUri(thumbnailUri, path);
      return `data:image/jpeg;base64,${fromByteArray(await journal.cache.readBytes(path))}`;
    }

    const avatarDataUri = await readPhoto(profile.avatarMediaId, AVATAR_SIDE_PX);
    const volumePaths: string[] = [];
    let entries: PrintedEntry[] = [];
    let photoCount = 0;

    async function printVolume(isOnlyVolume: boolean): Promise<void> {
      const volumeNumber = isOnlyVolume ? null : volumePaths.length + 1;
      const volume = { profile, avatarDataUri, entries, volumeNumber };
      const html = await renderPrintedDictionary(volume, { style, layout, labelDate, yieldIfDue });
      const path = `${directory}/${volumePaths.length}.pdf`;
      await journal.cache.moveFromUri(await printer.renderPdf(html, layout), path);
      volumePaths.push(path);
      entries = [];
      photoCount = 0;
      await yieldIfDue();
    }

    let visitedWordCount = 0;
    await forEachWordBundle(journal, { profileId, wordIds }, async (bundle) => {
      // The last step stands for printing.
      onProgress?.((visitedWordCount += 1) / (wordIds.length + 1));
      const versions = listShownVersions(bundle);
      if (versions.length === 0) return;
      const photoDataUri = await readPhoto(bundle.word.photoMediaId, PHOTO_SIDE_PX);
      const hasPhotoCapacity = photoDataUri === null || photoCount < MAX_VOLUME_PHOTO_COUNT;
      if (entries.length === MAX_VOLUME_WORD_COUNT || !hasPhotoCapacity) await printVolume(false);
      entries.push({ word: bundle.word, versions, photoDataUri });
      if (photoDataUri) photoCount += 1;
      await yieldIfDue();
    });
    await printVolume(volumePaths.length === 0);

    const stem = getKeepsakeFileStem(profile, 'dictionary');
    const files = await nameExportedFiles(journal, volumePaths, { stem, type: 'pdf' });
    return { files, missingFileCount };
  });
}
