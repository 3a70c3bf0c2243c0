export const COLUMN_ROLES = [
  'childForm',
  'correctWord',
  'heardOn',
  'fallbackDate',
  'meaning',
  'ignored',
] as const;

/** `fallbackDate` applies to rows whose `heardOn` is empty. Only the last two roles may repeat. */
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface WordListRow {
  /** One-based, as a spreadsheet or a text editor numbers it. */
  rowNumber: number;
  /** Trimmed. A row may have fewer cells than the list has columns. */
  cells: string[];
}

export interface WordListColumn {
  /** The index of the column's cell in each row. */
  index: number;
  /** Empty when the list has no header. */
  name: string;
  /** The column's first value. */
  example: string;
  role: ColumnRole;
}

export interface WordList {
  rows: WordListRow[];
  /** The columns that hold at least one value, each with its guessed role. */
  columns: WordListColumn[];
  /** The text of the titles and headings, which are not among `rows`. */
  titles: string[];
}
