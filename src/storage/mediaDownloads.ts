import { and, eq, isNull } from 'drizzle-orm';

import type { Journal } from './Journal';
import { mediaTransfers, syncedProfiles } from './schema';

/** False once the profile has stopped syncing, since the file will then not arrive. */
export async function isAwaitingDownload(journal: Journal, mediaId: string): Promise<boolean> {
  const transfer = await journal.database.read((session) =>
    session
      .select({ mediaId: mediaTransfers.mediaId })
      .from(mediaTransfers)
      .leftJoin(syncedProfiles, eq(syncedProfiles.profileId, mediaTransfers.profileId))
      .where(
        and(
          eq(mediaTransfers.mediaId, mediaId),
          eq(mediaTransfers.direction, 'download'),
          isNull(syncedProfiles.stopReason),
        ),
      )
      .get(),
  );
  return transfer !== undefined;
}
