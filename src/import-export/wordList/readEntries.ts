import {
  childFormSchema,
  correctWordSchema,
  meaningSchema,
  type HeardOnBounds,
} from '@/domain/inputSchemas';
import { normalizeWord } from '@/domain/normalizeWord';
import type { CalendarDate } from '@/domain/types';

import { forEachYielding } from './forEachYielding';
import { inferDateOrder, selectReading, type DateOrderQuestion } from './dateOrder';
import { readDateText, type DateOrder, type DateReadings } from './dateText';
import type { ColumnRole, WordListColumn, WordListRow } from './types';

const UNKNOWN_DATE = /^(?:\?+|n\/?a|none|unknown)$/i;

type MissingDatePolicy = 'rowAbove' | 'today';

export interface ImportAnswers {
  dateOrder?: DateOrder;
  missingDate?: MissingDatePolicy;
}

/** Each question is null unless the list leaves it open, and stays set once answered. */
export interface ImportQuestions {
  dateOrder: DateOrderQuestion | null;
  missingDate: { rowCount: number } | null;
}

export type RowProblem =
  | 'missingWord'
  | 'wordTooLong'
  | 'noteTooLong'
  | 'unreadableDate'
  | 'futureDate'
  | 'dateBeforeBirth'
  | 'noDateAbove';

/** A row's values under the chosen columns and answers. */
export interface WordListEntry {
  rowNumber: number;
  correctWord: string;
  normalizedKey: string;
  childForm: string;
  meaning: string;
  /** The date as the row writes it; empty when it has none. */
  dateText: string;
  /** Null when the date is unreadable or depends on an unanswered question. */
  heardOn: CalendarDate | null;
  problem: RowProblem | null;
}

export interface WordListReading {
  entries: WordListEntry[];
  questions: ImportQuestions;
  hasUnansweredQuestion: boolean;
}

export interface ReadingOptions extends Pick<HeardOnBounds, 'today' | 'birthDate'> {
  columns: WordListColumn[];
  answers: ImportAnswers;
}

function readCells({ cells }: WordListRow, columns: WordListColumn[], role: ColumnRole): string[] {
  return columns.flatMap((column) => (column.role === role && cells[column.index]) || []);
}

function readDateCells(row: WordListRow, columns: WordListColumn[]): string[] {
  return [...readCells(row, columns, 'heardOn'), ...readCells(row, columns, 'fallbackDate')].filter(
    (text) => !UNKNOWN_DATE.test(text),
  );
}

function readTextFields(row: WordListRow, columns: WordListColumn[]): WordListEntry {
  const readWord = (role: ColumnRole): string =>
    readCells(row, columns, role).join().replace(/\s+/g, ' ');
  const wordText = readWord('correctWord');
  const formText = readWord('childForm') || wordText;
  const correctWord = correctWordSchema.safeParse(wordText).data;
  const childForm = childFormSchema.safeParse(formText).data;
  const meaning = meaningSchema.safeParse(readCells(row, columns, 'meaning').join(', ')).data;
  const normalizedKey = normalizeWord(correctWord ?? '');

  let problem: RowProblem | null = null;
  if (!wordText || (correctWord && !normalizedKey)) problem = 'missingWord';
  else if (!correctWord || !childForm) problem = 'wordTooLong';
  else if (meaning === undefined) problem = 'noteTooLong';
  return {
    rowNumber: row.rowNumber,
    correctWord: correctWord ?? wordText,
    normalizedKey,
    childForm: childForm ?? formText,
    meaning: meaning ?? '',
    dateText: readDateCells(row, columns)[0] ?? '',
    heardOn: null,
    problem,
  };
}

function findRangeProblem(date: CalendarDate, options: ReadingOptions): RowProblem | null {
  if (date > options.today) return 'futureDate';
  return options.birthDate !== null && date < options.birthDate ? 'dateBeforeBirth' : null;
}

/** Few people write "25/01/11" year first, so that reading counts only when it is possible. */
function readCandidateDates(text: string, options: ReadingOptions): DateReadings {
  const readings = readDateText(text);
  const { yearFirst, ...otherReadings } = readings;
  const isYearFirstOutOfRange =
    yearFirst !== undefined &&
    yearFirst !== readings.dayFirst &&
    findRangeProblem(yearFirst, options) !== null;
  return isYearFirstOutOfRange ? otherReadings : readings;
}

/** Validates each row and resolves its date. It yields to the UI, and stops when aborted. */
export async function readEntries(
  rows: WordListRow[],
  options: ReadingOptions,
  signal?: AbortSignal,
): Promise<WordListReading> {
  const { columns, answers, today } = options;
  const entries: WordListEntry[] = [];
  // Unused fallback dates are included, because they can prove the order.
  const readingsByText = new Map<string, DateReadings>();
  const readRow = (row: WordListRow): void => {
    entries.push(readTextFields(row, columns));
    for (const text of readDateCells(row, columns)) {
      if (!readingsByText.has(text)) readingsByText.set(text, readCandidateDates(text, options));
    }
  };
  await forEachYielding(rows, readRow, signal);

  const inference = inferDateOrder(readingsByText);
  const order = inference.order ?? answers.dateOrder ?? null;
  const undatedRowCount = entries.filter((entry) => !entry.dateText && !entry.problem).length;
  const isPartlyDated = undatedRowCount > 0 && readingsByText.size > 0;
  const missingDatePolicy = isPartlyDated ? answers.missingDate : 'today';

  let dateAbove: Pick<WordListEntry, 'heardOn' | 'problem'> | null = null;
  const resolveDate = (entry: WordListEntry): void => {
    if (entry.dateText) {
      const readings = readingsByText.get(entry.dateText) ?? {};
      const heardOn = selectReading(readings, order);
      const isPending = order === null && Object.keys(readings).length > 0;
      const unresolvedProblem = isPending ? null : 'unreadableDate';
      const problem = heardOn ? findRangeProblem(heardOn, options) : unresolvedProblem;
      dateAbove = { heardOn, problem };
      entry.heardOn = heardOn;
      entry.problem ??= problem;
    } else if (missingDatePolicy === 'today') {
      entry.heardOn = today;
    } else if (missingDatePolicy === 'rowAbove') {
      if (dateAbove && !dateAbove.problem) entry.heardOn = dateAbove.heardOn;
      else entry.problem ??= 'noDateAbove';
    }
  };
  await forEachYielding(entries, resolveDate, signal);

  return {
    entries,
    questions: {
      dateOrder: inference.question,
      missingDate: isPartlyDated ? { rowCount: undatedRowCount } : null,
    },
    hasUnansweredQuestion: order === null || missingDatePolicy === undefined,
  };
}
