import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Session } from '../database/Database';
import type { Journal } from '../Journal';
import { mediaTransfers, outbox, words } from '../schema';

/** Returns why the server first rejected a change or file of the word, or null. */
export function getRejectionCode(journal: Journal, wordId: string): Promise<string | null> {
  return journal.database.read(async (session) => {
    const [code] = await session.get<[string | null]>(sql`select coalesce(
      (select rejection_code from outbox where word_id = ${wordId} and rejection_code is not null order by sequence),
      (select rejection_code from media_transfers where word_id = ${wordId} and direction = 'upload' and rejection_code is not null)
    )`);
    return code;
  });
}

/** Clears the word's conflict mark. A rejected change stays queued, so the word shows as pending. */
export function dismissConflict(journal: Journal, wordId: string): Promise<void> {
  return journal.database.write(async (session) => {
    await session.update(words).set({ hasConflict: false }).where(eq(words.id, wordId));
    await session
      .update(outbox)
      .set({ isRejectionDismissed: true })
      .where(and(eq(outbox.wordId, wordId), isNotNull(outbox.rejectionCode)));
  });
}

/** Queues rejected changes and files again. Each given filter narrows the selection. */
export async function requeueRejections(
  session: Session,
  { profileId, wordId }: { profileId?: string; wordId?: string },
): Promise<void> {
  for (const table of [outbox, mediaTransfers]) {
    await session
      .update(table)
      .set({ rejectionCode: null })
      .where(
        and(
          isNotNull(table.rejectionCode),
          profileId === undefined ? undefined : eq(table.profileId, profileId),
          wordId === undefined ? undefined : eq(table.wordId, wordId),
        ),
      );
  }
}
