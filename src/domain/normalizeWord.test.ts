import fc from 'fast-check';

import rules from '../../test/fixtures/rules.json';
import { normalizeWord } from './normalizeWord';

test.each(rules.duplicateKey.match)('"%s" and "%s" have the same key', (first, second) => {
  expect(normalizeWord(first)).toBe(normalizeWord(second));
});

test.each(rules.duplicateKey.noMatch)('"%s" and "%s" have different keys', (first, second) => {
  expect(normalizeWord(first)).not.toBe(normalizeWord(second));
});

test('direction marks in pasted text are ignored', () => {
  expect(normalizeWord('\u200fאבא\u200e')).toBe('אבא');
});

test('composed and decomposed text have the same key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeWord(text.normalize('NFD'))).toBe(normalizeWord(text.normalize('NFC')));
    }),
    { seed: 1 },
  );
});
