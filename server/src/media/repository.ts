import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { matchAnyId, type Executor } from '../database/client.js';
import { media, records } from '../database/schema.js';

type MediaFile = typeof media.$inferSelect;
export type MediaMetadata = Pick<MediaFile, 'contentType' | 'size' | 'sha256'>;
export type MediaFilter = { ids: string[] } | { uploadedBefore: number };

const METADATA_COLUMNS = { contentType: media.contentType, size: media.size, sha256: media.sha256 };

function matchMedia(profileId: string, id: string): SQL | undefined {
  return and(eq(media.profileId, profileId), eq(media.id, id));
}

export async function findMediaMetadata(
  executor: Executor,
  profileId: string,
  id: string,
): Promise<MediaMetadata | undefined> {
  const [row] = await executor
    .select(METADATA_COLUMNS)
    .from(media)
    .where(matchMedia(profileId, id));
  return row;
}

export async function findMediaFile(
  executor: Executor,
  profileId: string,
  id: string,
): Promise<MediaFile | undefined> {
  const [row] = await executor.select().from(media).where(matchMedia(profileId, id));
  return row;
}

export async function insertMediaFile(executor: Executor, file: MediaFile): Promise<void> {
  await executor.insert(media).values(file);
}

/** Deletes the matching files that no record of the profile references, and returns them. */
export function deleteUnreferencedFiles(
  executor: Executor,
  profileId: string,
  filter: MediaFilter,
): Promise<{ id: string; size: number }[]> {
  const isCandidate =
    'ids' in filter
      ? matchAnyId(media.id, filter.ids)
      : lte(media.createdAt, filter.uploadedBefore);
  // EXCEPT hashes or sorts both sides, whatever the planner estimates.
  const unreferencedIds = sql`
    select id from ${media} where profile_id = ${profileId} and ${isCandidate}
    except
    select unnest(array[
      data->>'avatarMediaId', data->>'photoMediaId', data->'audio'->>'mediaId',
      data->>'oldMediaId', data->>'newMediaId'
    ])::uuid from ${records} where profile_id = ${profileId}`;
  return executor
    .delete(media)
    .where(and(eq(media.profileId, profileId), sql`${media.id} = any(array(${unreferencedIds}))`))
    .returning({ id: media.id, size: media.size });
}
