import Papa from 'papaparse';

import { findRoleByName } from './columnNames';
import { inferColumns, isMajority } from './columns';
import { isDateLike } from './dateText';
import { assertRowCount, MAX_SCANNED_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits';
import type { WordList, WordListRow } from './types';
import { WordListError } from './WordListError';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTER_COUNT = 64 * 1024;

// A dash that stands for "none", or a cell of the rule under a Markdown table's header.
const PLACEHOLDER_CELL = /^:?[-–—]+:?$/;
// Exports, including this app's, put an apostrophe before text that looks like a formula.
const FORMULA_ESCAPE = /^'(?=[-=+@\t＝＋－＠])/;

interface TableLayout {
  delimiter: string;
  hasNamedHeader: boolean;
  /** The rows of the sample that the delimiter splits. */
  splitRowCount: number;
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  return PLACEHOLDER_CELL.test(text) ? '' : text.replace(FORMULA_ESCAPE, '');
}

function listValues({ cells }: WordListRow): string[] {
  return cells.filter(Boolean);
}

/** Rewrites two uses of quotes that typed and copied tables have, and that CSV forbids. */
function repairQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  // As in `water, "milk, too"`.
  const quoteAfterSpace = new RegExp(`([${delimiter}]) {1,8}"(?!")`, 'g');
  // As in `"nana" or "ba"`.
  const letter = `[^"\\s${delimiter}]`;
  const partlyQuotedCell = new RegExp(
    `(^|[${delimiter}])("${letter}[^"\\n${delimiter}]*" ?${letter}[^\\n${delimiter}]*)`,
    'gm',
  );
  return text
    .replace(quoteAfterSpace, '$1"')
    .replace(partlyQuotedCell, (_, start, cell) => `${start}"${cell.replace(/"/g, '""')}"`);
}

/** A spreadsheet can save a million empty rows below the data. */
function trimEmptyRows(text: string, delimiter: string): string {
  let endIndex = text.length;
  while (text[endIndex - 1] === '\n' || text[endIndex - 1] === delimiter) endIndex -= 1;
  return text.slice(0, endIndex);
}

/** Calls `visitRow` for each non-empty row until it returns false. */
function scanRows(
  text: string,
  delimiter: string,
  visitRow: (row: WordListRow, hasQuoteError: boolean) => boolean,
): void {
  let rowNumber = 0;
  Papa.parse<string[]>(repairQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row, which delays an abort.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean) && !visitRow({ rowNumber, cells }, errors.length > 0)) parser.abort();
    },
  });
}

function isNamedHeader(row: WordListRow): boolean {
  const values = listValues(row).slice(0, SAMPLE_ROW_COUNT);
  const roles = values.flatMap((value) => findRoleByName(value) ?? []);
  return (
    (roles.includes('correctWord') || roles.includes('childForm')) &&
    roles.length >= 2 &&
    // A data row can mention such terms in its notes, but its words and its date are not names.
    (roles.length * 2 > values.length || values.every((value) => /^[^\p{Ll}]/u.test(value))) &&
    !values.some(isDateLike)
  );
}

/** Recognizes a header with few known names: one word column, or text above a column of dates. */
function isPartlyNamedHeader(row: WordListRow, laterRows: WordListRow[]): boolean {
  if (row.cells.some(isDateLike)) return false;
  return row.cells.some((cell, index) => {
    if (/^(words?|says)$/i.test(cell)) return true;
    const laterValues = laterRows.flatMap(({ cells }) => cells[index] || []);
    return /^\D+$/.test(cell) && isMajority(laterValues, isDateLike);
  });
}

/** Returns the header, if any, and the index of the first data row. */
function findHeader(sampleRows: WordListRow[]): { names: string[]; dataIndex: number } {
  const namedIndex = sampleRows.findIndex(isNamedHeader);
  const splitIndex = sampleRows.findIndex((row) => listValues(row).length > 1);
  const index = namedIndex >= 0 ? namedIndex : splitIndex;
  const row = sampleRows[index];
  if (row && (namedIndex >= 0 || isPartlyNamedHeader(row, sampleRows.slice(index + 1)))) {
    return { names: row.cells, dataIndex: index + 1 };
  }
  return { names: [], dataIndex: 0 };
}

/**
 * Returns the delimiter that best explains the start of `text`. Papa Parse's own detection needs
 * equal row lengths, which a title above the header breaks.
 */
export function detectTableLayout(text: string): TableLayout {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows: WordListRow[] = [];
    const sampleText = text.slice(0, SAMPLE_CHARACTER_COUNT);
    scanRows(sampleText, delimiter, (row) => rows.push(row) < SAMPLE_ROW_COUNT);
    return {
      delimiter,
      hasNamedHeader: rows.some(isNamedHeader),
      splitRowCount: rows.filter(({ cells }) => cells.length > 1).length,
    };
  });
  return layouts.reduce((best, layout) => {
    if (layout.hasNamedHeader !== best.hasNamedHeader) return best.hasNamedHeader ? best : layout;
    return layout.splitRowCount > best.splitRowCount ? layout : best;
  });
}

function readRows(text: string, delimiter: string): WordListRow[] {
  const rows: WordListRow[] = [];
  scanRows(trimEmptyRows(text, delimiter), delimiter, (row, hasQuoteError) => {
    // An unclosed quote swallows the rows after it, so no part of the result can be trusted.
    if (hasQuoteError) {
      const { rowNumber } = row;
      throw new WordListError('unclosedQuote', `Row ${rowNumber} has a malformed quote`, rowNumber);
    }
    assertRowCount(rows.push(row), MAX_SCANNED_ROW_COUNT);
    return true;
  });
  return rows;
}

export function parseTable(
  text: string,
  delimiter: string,
  isTitle: (text: string) => boolean,
): WordList {
  const allRows = readRows(text, delimiter);
  const { names, dataIndex } = findHeader(allRows.slice(0, SAMPLE_ROW_COUNT));
  const isTitleRow = (row: WordListRow): boolean =>
    listValues(row).length === 1 && listValues(row).every(isTitle);
  const startIndex = dataIndex || allRows.findIndex((row) => !isTitleRow(row));
  // Lists that were joined repeat their header.
  const isRepeatedHeader = ({ cells }: WordListRow): boolean =>
    names.length > 0 && names.every((name, index) => name === (cells[index] ?? ''));
  const rows = allRows.slice(startIndex).filter((row) => !isRepeatedHeader(row));
  const titles = allRows
    .slice(0, dataIndex ? dataIndex - 1 : startIndex)
    .map((row) => listValues(row).join(' '));
  return { rows, columns: inferColumns(rows, names), titles };
}
