import { WordListError } from './WordListError';

export const MAX_LIST_ROW_COUNT = 20_000;
export const MAX_LIST_COLUMN_COUNT = 100;
export const MAX_LIST_BYTE_COUNT = 10 * 1024 * 1024;

/** The delimiter, the header and the column roles are inferred from this many leading rows. */
export const SAMPLE_ROW_COUNT = 50;

/** Reading stops here. The margin holds the titles and the header, which are not data rows. */
export const MAX_SCANNED_ROW_COUNT = MAX_LIST_ROW_COUNT + SAMPLE_ROW_COUNT;

export function assertListSize(byteCount: number): void {
  if (byteCount <= MAX_LIST_BYTE_COUNT) return;
  throw new WordListError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_LIST_BYTE_COUNT}`);
}

export function assertRowCount(rowCount: number, maxRowCount: number): void {
  if (rowCount <= maxRowCount) return;
  throw new WordListError('tooManyRows', `rowCount ${rowCount} exceeds ${maxRowCount}`);
}
