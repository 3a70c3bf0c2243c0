import { and, eq } from 'drizzle-orm';

import type { Journal } from './Journal';
import { mediaTransfers } from './schema';

export async function isAwaitingDownload(journal: Journal, mediaId: string): Promise<boolean> {
  const transfer = await journal.database.read((session) =>
    session
      .select({ mediaId: mediaTransfers.mediaId })
      .from(mediaTransfers)
      .where(and(eq(mediaTransfers.mediaId, mediaId), eq(mediaTransfers.direction, 'download')))
      .get(),
  );
  return transfer !== undefined;
}
