import fc from 'fast-check';

import { createPathAllocator, sanitizeFileName } from './fileNames';

test.each([
  ['spaghetti', 'spaghetti'],
  ['собака 犬 كلب 🐶', 'собака 犬 كلب 🐶'],
  ['../../etc/passwd', 'etc passwd'],
  ['what?  why*\nnow', 'what why now'],
  ['CON', 'CON_'],
  ['nul.txt', 'nul_.txt'],
  ['console', 'console'],
  ['bye...', 'bye'],
  ['photo\u202egpj.exe', 'photo gpj.exe'],
  ['???', 'Untitled'],
])('names %j as %j', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});

test('shortens a name by bytes without cutting a character', () => {
  expect(sanitizeFileName(`a${'🐶'.repeat(50)}`)).toBe(`a${'🐶'.repeat(17)}`);
});

test('gives any text a name that every file system accepts', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100, size: 'max' }), (text) => {
      const name = sanitizeFileName(text);
      expect(name).toMatch(/^(?![. ])[^\0-\x1f<>:"/\\|?*]+(?<![. ])$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(73);
    }),
    { seed: 1 },
  );
});

test('numbers paths that differ only in case or composition', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Café', 'café', 'cafe\u0301', 'café 2'].map((stem) => allocatePath(stem, 'jpg'));

  expect(paths).toEqual(['Café.jpg', 'café 2.jpg', 'cafe\u0301 3.jpg', 'café 2 2.jpg']);
});
