import { JournalError, type JournalErrorCode } from '@/domain/JournalError';
import { FREE_WORD_COUNT } from '@/domain/limits';
import { SyncError } from '@/sync/SyncError';

import { describeSyncError } from './syncErrorMessages';

const JOURNAL_ERROR_MESSAGES: Record<JournalErrorCode, string> = {
  wordLimit: `You’ve saved all ${FREE_WORD_COUNT} free words. Get Unlimited words to add more.`,
  profileLimit: 'The free journal is for one child. Get Extra profiles to add another.',
  ownerWordLimit: `This journal has used its ${FREE_WORD_COUNT} free words. Ask the person who shared it to get Unlimited words.`,
  readOnly: 'This journal is now a read-only copy, so it can’t be changed. You can still listen.',
  ownerOnly: 'Only the person who started this journal can do that. Ask them to do it.',
  lastVersion: 'A word needs at least one version. Delete the word instead.',
  notFound: 'This has been deleted, so it can’t be changed. Look in Recently deleted in Settings.',
};

// SQLite, POSIX, Foundation and IndexedDB each word it differently, and Expo passes on only text.
const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Only the root cause counts: a failed query's own message quotes the user's text.
  if (error.cause instanceof Error) return isDiskFullError(error.cause);
  return DISK_FULL_PATTERN.test(`${error.name} ${error.message}`);
}

/** Returns what happened and what to do. `fallback` describes a failure with no known cause. */
export function describeError(
  error: unknown,
  fallback = 'That couldn’t be saved. Nothing was lost, so please try again.',
): string {
  if (error instanceof JournalError) return JOURNAL_ERROR_MESSAGES[error.code];
  if (error instanceof SyncError) return describeSyncError(error.code);
  if (isDiskFullError(error)) return 'This phone is out of space. Free some up, then try again.';
  return fallback;
}
