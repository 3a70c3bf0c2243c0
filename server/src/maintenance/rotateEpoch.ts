import { runTransaction, type Database } from '../database/client.js';
import { markAllMembersRemoved } from '../members/repository.js';
import { publishMember } from '../members/service.js';
import { replaceAllEpochs } from '../profiles/repository.js';
import { deleteAllEditorSessions } from '../sessions/repository.js';

/**
 * Invalidates every cursor, so that phones push what a restored dump lacks. Editors and invites
 * are voided, because the dump may predate a removal.
 */
export async function rotateEpoch(database: Database, now: number): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // The update takes every profile's lock.
    await replaceAllEpochs(transaction);
    await deleteAllEditorSessions(transaction);
    for (const member of await markAllMembersRemoved(transaction)) {
      await publishMember(transaction, member, now);
    }
  });
}
