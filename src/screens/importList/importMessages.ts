import { describeError } from '@/components/describeError';
import { formatCount, isolateText, joinDetails } from '@/domain/formatting';
import { MAX_MEANING_LENGTH, MAX_WORD_LENGTH } from '@/domain/limits';
import {
  MAX_LIST_BYTE_COUNT,
  MAX_LIST_COLUMN_COUNT,
  MAX_LIST_ROW_COUNT,
} from '@/import-export/wordList/limits';
import type { ImportPlan } from '@/import-export/wordList/planImport';
import type { RowProblem } from '@/import-export/wordList/readEntries';
import { WordListError } from '@/import-export/wordList/WordListError';

const MAX_QUOTATION_LENGTH = 40;

export function truncateText(text: string): string {
  const characters = Array.from(text.slice(0, MAX_QUOTATION_LENGTH * 2 + 1).replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_QUOTATION_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTATION_LENGTH).join('') + ellipsis;
}

export function quoteText(text: string): string {
  return `“${isolateText(truncateText(text))}”`;
}

export function describeListError(error: unknown): string {
  if (!(error instanceof WordListError)) {
    return describeError(error, 'That list couldn’t be opened. Try again, or paste its text.');
  }
  switch (error.code) {
    case 'empty':
      return 'There are no words in that list. Copy or choose one with a word on each line.';
    case 'tooLarge':
      return `That list is larger than ${MAX_LIST_BYTE_COUNT / 1024 ** 2} MB. Split it, and import one part at a time.`;
    case 'tooManyRows':
      return `That list has more than ${formatCount(MAX_LIST_ROW_COUNT, 'row')}. Split it, and import one part at a time.`;
    case 'tooManyColumns':
      return `Row ${error.rowNumber} has more than ${MAX_LIST_COLUMN_COUNT} columns. Put each word on a row of its own.`;
    case 'workbook':
      return 'That is a spreadsheet workbook. Open it in your spreadsheet app, save it as CSV, then choose that file.';
    case 'notUtf8':
      return 'That file isn’t UTF-8 text, so its letters can’t be read safely. Save it again as “CSV UTF-8”, or copy the list and paste it here.';
    case 'unclosedQuote':
      return `Row ${error.rowNumber} has a quotation mark (") that doesn’t close at the end of its cell. Remove it, then try again.`;
  }
}

export function describeRowProblem(problem: RowProblem, dateText: string): string {
  switch (problem) {
    case 'missingWord':
      return 'The real word is missing.';
    case 'wordTooLong':
      return `A word can have up to ${MAX_WORD_LENGTH} characters.`;
    case 'noteTooLong':
      return `This word’s notes would be longer than ${MAX_MEANING_LENGTH} characters.`;
    case 'unreadableDate':
      return `${quoteText(dateText)} isn’t a date with a day, month and year.`;
    case 'futureDate':
      return `${quoteText(dateText)} is in the future.`;
    case 'dateBeforeBirth':
      return `${quoteText(dateText)} is before the birth date.`;
    case 'noDateAbove':
      return 'It has no date, and there is no usable date above it.';
  }
}

/** `4 words · 1 more version`. Empty when the plan adds nothing. */
export function describeAdditions({ rowCounts }: ImportPlan): string {
  const { newWord, newVersion, newNote } = rowCounts;
  return joinDetails(
    newWord > 0 && formatCount(newWord, 'new word'),
    newVersion > 0 && formatCount(newVersion, 'new version'),
    newNote > 0 && formatCount(newNote, 'new note'),
  );
}
