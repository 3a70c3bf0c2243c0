import Papa from 'papaparse';

import type { WordBundle } from '@/storage/archiveRecords';

import { listShownVersions, type DateLabeler } from '../keepsakes/dictionary';
import type { MediaPathLookup } from './mediaPaths';

// The library's own pattern misses a cell that has a line break.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

function renderRows(rows: (string | null | undefined)[][]): string {
  if (rows.length === 0) return '';
  // Quotes keep a cell whole in a spreadsheet that splits on semicolons.
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: true })}\r\n`;
}

/** Starts with a byte order mark, without which Excel misreads UTF-8. */
export const CSV_HEADER = `\ufeff${renderRows([
  ["Child's form", 'Correct word', 'Date heard', 'Age', 'Meaning', 'Recording', 'Photo'],
])}`;

/** Returns one row for each live version. */
export function renderCsvRows(
  bundle: WordBundle,
  labelDate: DateLabeler,
  getPath: MediaPathLookup,
): string {
  const { correctWord, meaning, photoMediaId } = bundle.word;
  return renderRows(
    listShownVersions(bundle).map(({ childForm, heardOn, audio }) => [
      childForm,
      correctWord,
      heardOn,
      labelDate(heardOn).age,
      meaning,
      getPath(audio?.mediaId),
      getPath(photoMediaId),
    ]),
  );
}
