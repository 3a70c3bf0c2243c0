import { sql } from 'drizzle-orm';

import type { Journal } from './Journal';
import { getMediaByteCount } from './mediaFiles';

/** Returns the size of the recordings, the photos and the database pages in use. */
export async function getUsedByteCount(journal: Journal): Promise<number> {
  const [databaseByteCount] = await journal.database.read((session) =>
    session.get<[number]>(sql`
      select (page_count - freelist_count) * page_size
      from pragma_page_count, pragma_freelist_count, pragma_page_size
    `),
  );
  return databaseByteCount + (await getMediaByteCount(journal));
}
