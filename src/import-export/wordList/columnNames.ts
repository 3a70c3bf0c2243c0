import { normalizeWord } from '@/domain/normalizeWord';

import type { ColumnRole } from './types';

const MAX_COLUMN_NAME_LENGTH = 60;

function createTermPattern(terms: string): RegExp {
  return new RegExp(`(?:^| )(?:${terms})(?: |$)`);
}

const DEFINITION_PATTERN = createTermPattern('meaning|means?|meant|definition|bedeutung');
const EXPLICIT_WORD_PATTERN = createTermPattern(
  'correct|real|actual|standard|adult|target|translation',
);

// Matched against normalized names. The first match wins, so specific terms come first.
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['ignored', createTermPattern('age|name|who|by|id|count|number|recording|audio|photo|file')],
  ['fallbackDate', createTermPattern('timestamp|submitted|created|added|zeitstempel')],
  ['heardOn', createTermPattern('date|when|first said|said on|datum|fecha|data|дата|日期|日付')],
  ['meaning', createTermPattern('notes?|comments?|remarks?|context|story|language|notiz|notas?')],
  ['correctWord', EXPLICIT_WORD_PATTERN],
  [
    'childForm',
    createTermPattern(
      'says?|said|spoken|pronounced|pronunciation|sounds like|childs?|babys?|toddlers?|kids?|' +
        'form|version|(?:her|his|their) word|sagt|aussprache|dice|dit|говорит',
    ),
  ],
  ['meaning', DEFINITION_PATTERN],
  ['correctWord', createTermPattern('words?|wort|mot|palabra|parola|palavra|woord|слово')],
  ['heardOn', createTermPattern('day|heard')],
];

function normalizeColumnName(name: string): string {
  if (name.length > MAX_COLUMN_NAME_LENGTH) return '';
  return normalizeWord(name.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[-_/]/g, ' '));
}

/** Returns the role that a header cell names, or null for an unknown name. */
export function findRoleByName(name: string): ColumnRole | null {
  const normalizedName = normalizeColumnName(name);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(normalizedName))?.[0] ?? null;
}

/** True for a name such as "Real word", beside which a plain "Word" is the child's form. */
export function isExplicitWordName(name: string): boolean {
  return EXPLICIT_WORD_PATTERN.test(normalizeColumnName(name));
}

/** True for a name such as "Meaning", under which parents put either a note or the real word. */
export function isDefinitionName(name: string): boolean {
  return DEFINITION_PATTERN.test(normalizeColumnName(name));
}
