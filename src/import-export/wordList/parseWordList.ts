import { isMajority } from './columns';
import { assertListSize, assertRowCount, MAX_LIST_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits';
import { isListTitle, isNoteLine, parseNote } from './parseNote';
import { detectTableLayout, parseTable } from './parseTable';
import type { WordList } from './types';
import { WordListError } from './WordListError';

const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f\ufeff]/g;
const CODE_FENCE = /^```.*$/gm;
const INLINE_SEPARATOR = /[,;]/g;
const INLINE_WORD = /^[^\d\s"]+(?: [^\d\s"]+){0,2}$/;

function cleanText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(CODE_FENCE, '')
    .normalize('NFC');
}

/** True when lines such as "mama, dada, ball" list words, and not the cells of one word. */
function isInlineList(lines: string[]): boolean {
  const rows = lines.map((line) =>
    line.replace(/[,;] ?$/, '').split(INLINE_SEPARATOR, SAMPLE_ROW_COUNT),
  );
  // Several lines of up to four values are more likely a table without a header.
  return (
    (rows.length === 1 || rows.some((values) => values.length > 4)) &&
    isMajority(rows, (values) => values.length > 2) &&
    rows.flat().every((value) => INLINE_WORD.test(value.trim()))
  );
}

function parseCleanText(text: string): WordList {
  const { delimiter, hasNamedHeader, splitRowCount } = detectTableLayout(text);
  if (hasNamedHeader) return parseTable(text, delimiter, isListTitle);

  const lines = text
    .trim()
    .split(/\n\s*/, SAMPLE_ROW_COUNT)
    .filter((line, index) => index > 0 || !isListTitle(line) || line.includes(delimiter));
  if (isInlineList(lines)) return parseNote(text.replace(INLINE_SEPARATOR, '\n'));
  const isTable =
    splitRowCount * 2 > lines.length && splitRowCount > lines.filter(isNoteLine).length;
  return isTable ? parseTable(text, delimiter, isListTitle) : parseNote(text);
}

/**
 * Splits a pasted note or the text of a CSV or TSV file into rows, and guesses what each column
 * holds. Throws `WordListError` when the list as a whole cannot be read.
 */
export function parseWordList(text: string): WordList {
  // A UTF-16 code unit takes at least one byte, so this never refuses a list within the limit.
  assertListSize(text.length);
  const list = parseCleanText(cleanText(text));
  assertRowCount(list.rows.length, MAX_LIST_ROW_COUNT);
  if (list.rows.length === 0) throw new WordListError('empty', 'The text has no data rows');
  return list;
}
