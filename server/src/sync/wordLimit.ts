import type { Caller } from '../access/repository.js';
import { isOwner } from '../access/service.js';
import type { Executor } from '../database/client.js';
import { FREE_WORD_COUNT } from '../limits.js';
import type { ParsedChanges } from './applyChanges.js';
import { countLiveWords } from './repository.js';

/**
 * Returns how many words the caller may add: negative above the limit, Infinity without one. The
 * owner's phone enforces its own limit, and uploading an existing journal is never blocked.
 */
export async function getRemainingWordCount(executor: Executor, caller: Caller): Promise<number> {
  if (isOwner(caller) || caller.unlimitedWords) return Infinity;
  return FREE_WORD_COUNT - (await countLiveWords(executor, caller.accountId));
}

/** Returns the words whose last delete or restore among `changes` is a delete. */
export function listDeletedWordIds(changes: ParsedChanges): Set<string> {
  const wordIds = new Set<string>();
  for (const change of changes) {
    if (change?.entity !== 'word') continue;
    if (change.operation === 'delete') wordIds.add(change.recordId);
    if (change.operation === 'restore') wordIds.delete(change.recordId);
  }
  return wordIds;
}
