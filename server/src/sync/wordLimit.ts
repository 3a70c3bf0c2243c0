import type { Caller } from '../access/repository.js';
import { isOwner } from '../access/service.js';
import type { Executor } from '../database/client.js';
import { FREE_WORD_COUNT } from '../limits.js';
import { countLiveWords } from './repository.js';

/**
 * Returns how many words the caller may add: negative above the limit, Infinity without one. The
 * owner's phone enforces its own limit, and uploading an existing journal is never blocked.
 */
export async function getRemainingWordCount(executor: Executor, caller: Caller): Promise<number> {
  if (isOwner(caller) || caller.unlimitedWords) return Infinity;
  return FREE_WORD_COUNT - (await countLiveWords(executor, caller.accountId));
}
