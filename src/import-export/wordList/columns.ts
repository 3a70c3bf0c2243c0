import { findRoleByName, isDefinitionName, isExplicitWordName } from './columnNames';
import { isDateLike } from './dateText';
import { MAX_LIST_COLUMN_COUNT, SAMPLE_ROW_COUNT } from './limits';
import type { ColumnRole, WordListColumn, WordListRow } from './types';
import { WordListError } from './WordListError';

const MAX_SHORT_VALUE_WORD_COUNT = 3;

interface ColumnSample {
  index: number;
  name: string;
  /** The column's first non-empty values. */
  values: string[];
  valueCount: number;
  role: ColumnRole | null;
}

export function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

function isRepeatableRole(role: ColumnRole): boolean {
  return role === 'meaning' || role === 'ignored';
}

/** Returns a sample of each column that holds a value. */
function sampleColumns(rows: WordListRow[], names: string[]): ColumnSample[] {
  const samples: ColumnSample[] = [];
  for (const { cells, rowNumber } of rows) {
    cells.forEach((value, index) => {
      if (!value) return;
      if (index >= MAX_LIST_COLUMN_COUNT) {
        throw new WordListError('tooManyColumns', `Column ${index + 1} has a value`, rowNumber);
      }
      const sample = (samples[index] ??= {
        index,
        name: names[index] ?? '',
        values: [],
        valueCount: 0,
        role: null,
      });
      sample.valueCount += 1;
      if (sample.values.length < SAMPLE_ROW_COUNT) sample.values.push(value);
    });
  }
  return samples.filter(Boolean);
}

/** Returns null for a text column whose name says nothing. */
function inferRole({ name, values }: ColumnSample): ColumnRole | null {
  const namedRole = findRoleByName(name);
  if (isMajority(values, isDateLike)) {
    if (/birth|born|\bdob\b/i.test(name) || namedRole === 'ignored') return 'ignored';
    return namedRole === 'heardOn' ? 'heardOn' : 'fallbackDate';
  }
  // "Child" heads either the child's form or, with repeating values, the child's name.
  const isRepetitive = new Set(values).size * 2 <= values.length;
  if (isRepetitive && /^(?:child|baby|kid)$/i.test(name)) return 'ignored';
  if (namedRole) return namedRole;
  const isConstant = values.length > 2 && new Set(values).size === 1;
  return isConstant || isMajority(values, (value) => /^[\d.,]+$/.test(value)) ? 'ignored' : null;
}

function toColumn({ index, name, values }: ColumnSample, role: ColumnRole): WordListColumn {
  return { index, name, example: values[0] ?? '', role };
}

/** Returns the non-empty columns of `rows`, with the role at their index in `roles`. */
export function listColumns(rows: WordListRow[], roles: ColumnRole[]): WordListColumn[] {
  return sampleColumns(rows, []).map((sample) =>
    toColumn(sample, roles[sample.index] ?? 'ignored'),
  );
}

function assignRole(sample: ColumnSample | undefined, role: ColumnRole): void {
  if (sample) sample.role = role;
}

/** Leaves at most one column in each date role. */
function deduplicateDateRoles(samples: ColumnSample[]): void {
  const dateColumns = (['heardOn', 'fallbackDate'] as const).flatMap((role) =>
    samples.filter((sample) => sample.role === role),
  );
  dateColumns.forEach((sample) => assignRole(sample, 'ignored'));
  assignRole(dateColumns[0], 'heardOn');
  assignRole(dateColumns[1], 'fallbackDate');
}

/** Leaves at most one column for the child's form and one for the real word. */
function deduplicateWordRoles(samples: ColumnSample[], rowCount: number): void {
  const isWordLike = ({ values, valueCount }: ColumnSample): boolean =>
    valueCount * 2 > rowCount &&
    isMajority(values, (value) => value.split(' ').length <= MAX_SHORT_VALUE_WORD_COUNT);
  const namedColumns = samples.filter(({ role }) => role === 'childForm' || role === 'correctWord');
  // Beside a "Word" column, an unknown one is more often a category than a second word.
  const unknownColumns = namedColumns.length > 0 ? [] : samples.filter(({ role }) => !role);
  const formColumn = namedColumns.find(({ role }) => role === 'childForm');
  const explicitColumn = namedColumns.find(({ name }) => isExplicitWordName(name));
  const plainColumn = namedColumns.find(
    (sample) => sample.role === 'correctWord' && sample !== explicitColumn,
  );
  // "Word, Meaning" over "nana, banana" names the child's form and the real word.
  const definitionColumn = samples.find(
    (sample) => sample.role === 'meaning' && isDefinitionName(sample.name) && isWordLike(sample),
  );

  // From the most to the least like a child's form.
  const [first, second] = [
    formColumn,
    formColumn && explicitColumn ? undefined : plainColumn,
    explicitColumn ?? definitionColumn,
    ...unknownColumns,
  ].filter(Boolean);
  // A further word column becomes a note, so that its text is not lost.
  namedColumns.forEach((sample) => assignRole(sample, 'meaning'));
  if (second) assignRole(first, 'childForm');
  assignRole(second ?? first, 'correctWord');
}

/** Infers each column's role from its name in `names` and from its values. */
export function inferColumns(rows: WordListRow[], names: string[]): WordListColumn[] {
  const samples = sampleColumns(rows, names);
  for (const sample of samples) sample.role = inferRole(sample);
  deduplicateDateRoles(samples);
  deduplicateWordRoles(samples, rows.length);
  // Text without a column name is usually the rest of a note that contains the delimiter.
  return samples.map((sample) =>
    toColumn(sample, sample.role ?? (sample.name ? 'ignored' : 'meaning')),
  );
}

/** Gives column `index` the role. Another column with that role, unless it may repeat, swaps. */
export function reassignColumn(
  columns: WordListColumn[],
  index: number,
  role: ColumnRole,
): WordListColumn[] {
  const previousRole = columns.find((column) => column.index === index)?.role ?? 'ignored';
  return columns.map((column) => {
    if (column.index === index) return { ...column, role };
    const hasConflictingRole = column.role === role && !isRepeatableRole(role);
    return hasConflictingRole ? { ...column, role: previousRole } : column;
  });
}
