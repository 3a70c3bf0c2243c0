import { JournalError } from '@/domain/JournalError';

import { describeError } from './describeError';

test('a refused write is explained without its technical message', () => {
  expect(describeError(new JournalError('lastVersion', 'versionId 1 is the last'))).toBe(
    'A word needs at least one version. Delete the word instead.',
  );
});

test.each([
  new Error('Failed query', { cause: new Error('database or disk is full') }),
  new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'),
  new Error('You can’t save the file “a.m4a” because the volume “User” is out of space.'),
])('a full disk is recognized in "%s"', (error) => {
  expect(describeError(error)).toMatch(/This phone is out of space/);
});

test('a word among a failed query’s parameters is not taken for a full disk', () => {
  const error = new Error('Failed query: insert\nparams: no space left', {
    cause: new Error('disk I/O error'),
  });
  expect(describeError(error, 'Try again.')).toBe('Try again.');
});
