import { findRoleByName } from './columnNames';
import { listColumns } from './columns';
import { findDateText, isCompleteDate } from './dateText';
import { assertRowCount, MAX_SCANNED_ROW_COUNT } from './limits';
import type { ColumnRole, WordList, WordListRow } from './types';

// No longer line can be imported, and skipping it bounds the time of the patterns below.
const MAX_LINE_LENGTH = 1000;

const BULLET = /^(?:(?:[-*+] ?)?\[[ x]?\]|[-–—*+•◦▪‣·☐☑✓✔●○]\ufe0f?|\d{1,5}[.)](?!\d))\s?/iu;
const SEPARATOR = / ?(?:[-=]{1,2}>|=+|[→⇒➡]\ufe0f?|[–—：＝]) ?| -+ |- |: |\t| (?:means|meaning) /i;
const WEAK_SEPARATOR = /[,;] ?| \/ /;
const QUOTED_FORM = /^(["“].+?["”]) (?:for|is) (.+)$/;
const CSV_QUOTED_LINE = /^"(?:[^"]|"")*"$/;
const WRAPPING_QUOTES = /^["“„‘«]([^"“”]*)["”“’»]$/;
const EDGE_PUNCTUATION = /^[-–—:,;=\s]+|(?<![-–—:,;=\s])[-–—:,;=\s]+$/g;
const HEADING = /^#+ |:$|^\d\d? (?:months|years?)(?: old)?$/i;
const HORIZONTAL_RULE = /^[-–—=_*]+$/;

/** True for a line that starts with a bullet or joins two parts, as in "nana = banana". */
export function isNoteLine(line: string): boolean {
  return BULLET.test(line) || SEPARATOR.test(line);
}

/** True for text that names a list, such as "Mila's first words". */
export function isListTitle(text: string): boolean {
  return /^#|^sep=$|\bwords\b|^word$|\b(?:list|dictionary|vocabulary)$|isms$/i.test(text);
}

function splitParts(text: string): string[] {
  // A separator inside parentheses belongs to the remark.
  const openIndex = text.lastIndexOf('(');
  if (openIndex > 0 && text.indexOf(')', openIndex) === text.length - 1) {
    return splitParts(text.slice(0, openIndex).trimEnd()).concat(text.slice(openIndex + 1, -1));
  }
  const parts = QUOTED_FORM.exec(text)?.slice(1) ?? text.split(SEPARATOR);
  const lastPart = parts.pop() ?? '';
  const isQuoted = WRAPPING_QUOTES.test(lastPart);
  return [...parts, ...(isQuoted ? [lastPart] : lastPart.split(WEAK_SEPARATOR))];
}

/** Returns the line's text parts, without its bullet and its date. */
function splitLine(line: string): { parts: string[]; dateText: string } {
  if (line.length > MAX_LINE_LENGTH) return { parts: [line], dateText: '' };
  // A spreadsheet with one column saves lines without a delimiter.
  if (CSV_QUOTED_LINE.test(line)) {
    return { parts: [line.slice(1, -1).replace(/""/g, '"')], dateText: '' };
  }
  let dateText = findDateText(line) ?? '';
  let text = line;
  const [before = '', after = ''] = dateText ? line.split(dateText) : [];
  // A date in the middle of a sentence is part of that sentence.
  if (/\p{L} $/u.test(before) && /^ \p{L}/u.test(after)) dateText = '';
  if (dateText) text = line.replace(dateText, '').replace(/\(\)|\[\]/, '');
  const parts = splitParts(text.trim().replace(BULLET, '').replace(EDGE_PUNCTUATION, ''))
    .map((part) => part.replace(EDGE_PUNCTUATION, '').replace(WRAPPING_QUOTES, '$1').trim())
    .filter(Boolean);
  return { parts, dateText };
}

/** Returns the roles that a legend such as "Word = How she says it" gives the two sides. */
function findLegendRoles(parts: string[]): ColumnRole[] | null {
  const roles = parts.flatMap((part) => findRoleByName(part) ?? []);
  const isLegend =
    parts.length === 2 && roles.includes('childForm') && roles.includes('correctWord');
  return isLegend ? roles : null;
}

/** Reads free text with one word a line, such as "- nana = banana (at breakfast) 2025-01-11". */
export function parseNote(text: string): WordList {
  const lines: { rowNumber: number; line: string }[] = [];
  text.split('\n').forEach((rawLine, index) => {
    const line = rawLine.trim();
    if (!line || HORIZONTAL_RULE.test(line)) return;
    assertRowCount(lines.push({ rowNumber: index + 1, line }), MAX_SCANNED_ROW_COUNT);
  });
  const hasBullets = lines.length > 1 && lines.slice(1, 3).every(({ line }) => BULLET.test(line));

  const rows: WordListRow[] = [];
  const titles: string[] = [];
  let sectionDateText = '';
  let sideRoles: ColumnRole[] = ['childForm', 'correctWord'];
  for (const { rowNumber, line } of lines) {
    const { parts, dateText } = splitLine(
      line.replace(/^#+ /, '').replace(/ {3,}/g, '\t').replace(/ {2}/g, ' '),
    );
    const legendRoles = rows.length === 0 && !/\d/.test(line) ? findLegendRoles(parts) : null;
    sideRoles = legendRoles ?? sideRoles;
    const isLeadingTitle =
      rows.length === 0 &&
      parts.length === 1 &&
      !BULLET.test(line) &&
      (hasBullets || isListTitle(line));
    if (parts.length === 0 && isCompleteDate(dateText)) {
      sectionDateText = dateText;
    } else if (parts.length === 0 || legendRoles || isLeadingTitle || HEADING.test(line)) {
      titles.push(line);
      sectionDateText = '';
    } else {
      // A single word fills both sides, so that swapping them changes nothing.
      const [left = '', right = left, ...noteParts] = parts;
      rows.push({
        rowNumber,
        cells: [left, right, dateText || sectionDateText, noteParts.join(', ')],
      });
    }
  }
  // A list of single words needs only the real word's column.
  if (rows.every(({ cells }) => cells[0] === cells[1])) {
    for (const { cells } of rows) cells[sideRoles.indexOf('childForm')] = '';
  }
  return { rows, columns: listColumns(rows, [...sideRoles, 'heardOn', 'meaning']), titles };
}
