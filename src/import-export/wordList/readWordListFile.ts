import type { PickedDocument } from '@/services/documentPicker/DocumentPicker';
import type { FileStore } from '@/services/files/FileStore';

import { assertListSize } from './limits';
import { WordListError } from './WordListError';

const TEMPORARY_PATH = 'word-list-import';
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers|gsheet)$/i;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new WordListError('notUtf8', `The file's ${bytes.length} bytes are not valid UTF-8`);
  }
}

/** Returns the text of a picked file, and deletes the picker's temporary copy. */
export async function readWordListFile(cache: FileStore, file: PickedDocument): Promise<string> {
  await cache.moveFromUri(file.uri, TEMPORARY_PATH);
  try {
    if (WORKBOOK_EXTENSION.test(file.name)) {
      throw new WordListError('workbook', `File ${file.name} is a spreadsheet workbook`);
    }
    assertListSize((await cache.getInfo(TEMPORARY_PATH))?.byteCount ?? 0);
    return decodeText(await cache.readBytes(TEMPORARY_PATH));
  } finally {
    await cache.deleteFile(TEMPORARY_PATH);
  }
}
