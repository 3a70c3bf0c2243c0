import type { Recording } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';
import type { Session } from '@/storage/database/Database';

import type { ArchiveWord } from './manifest';
import { resolveIds, shiftId, type IdRequest, type ResolvedId } from './recordIds';

/** The profile that receives an archive. */
export interface TargetProfile {
  profileId: string;
  idOffset: number;
  isSynced: boolean;
}

export function shiftMediaId(mediaId: string | null, idOffset: number): string | null {
  return mediaId && shiftId(mediaId, idOffset);
}

export function shiftRecording(audio: Recording, idOffset: number): Recording {
  return { ...audio, mediaId: shiftId(audio.mediaId, idOffset) };
}

/**
 * Returns the records to import with their local ids. One from the archive's Recently deleted is
 * left out when this device has purged it since, or when the server would store it as live.
 */
async function resolveRecords<Item extends { id: string; deletedAt: number | null }>(
  session: Session,
  { idOffset, isSynced }: TargetProfile,
  requests: (Omit<IdRequest, 'archiveId'> & { record: Item })[],
): Promise<(ResolvedId & { record: Item; parentId: string })[]> {
  const resolvedIds = await resolveIds(
    session,
    requests.map(({ record, parentId, offset }) => ({ archiveId: record.id, parentId, offset })),
  );
  return requests.flatMap(({ record, parentId }) => {
    const resolved = resolvedIds.get(record.id);
    if (!resolved) return [];
    const isNewlyDeleted = record.deletedAt !== null && !resolved.isStored;
    const isSkipped = isNewlyDeleted && (isSynced || resolved.offset !== idOffset);
    return isSkipped ? [] : { ...resolved, record, parentId };
  });
}

/** Gives the archive's words, versions and events the ids that they have in `target`. */
export async function localizeWords(
  session: Session,
  target: TargetProfile,
  archiveWords: ArchiveWord[],
): Promise<WordBundle[]> {
  const { profileId, idOffset } = target;
  const words = await resolveRecords(
    session,
    target,
    archiveWords.map((record) => ({ record, parentId: profileId, offset: idOffset })),
  );
  const versions = await resolveRecords(
    session,
    target,
    words.flatMap(({ record: word, id: parentId, offset }) =>
      word.versions.map((record) => ({ record, parentId, offset })),
    ),
  );
  const versionsByArchiveId = new Map(versions.map((version) => [version.record.id, version]));
  const eventIds = await resolveIds(
    session,
    words.flatMap((word) =>
      word.record.historyEvents.flatMap(({ id, versionId }) => {
        const subject = versionId === null ? word : versionsByArchiveId.get(versionId);
        return subject ? { archiveId: id, parentId: word.id, offset: subject.offset } : [];
      }),
    ),
  );

  return words.map(({ id: wordId, record: { versions, historyEvents, ...word } }) => ({
    word: {
      ...word,
      id: wordId,
      profileId,
      photoMediaId: shiftMediaId(word.photoMediaId, idOffset),
    },
    versions: versions.flatMap((version) => {
      const id = versionsByArchiveId.get(version.id)?.id;
      const audio = version.audio && shiftRecording(version.audio, idOffset);
      return id ? { ...version, id, profileId, wordId, audio } : [];
    }),
    historyEvents: historyEvents.flatMap((event) => {
      const id = eventIds.get(event.id)?.id;
      if (!id) return [];
      return {
        ...event,
        id,
        profileId,
        wordId,
        versionId: versionsByArchiveId.get(event.versionId ?? '')?.id ?? null,
        oldMediaId: shiftMediaId(event.oldMediaId, idOffset),
        newMediaId: shiftMediaId(event.newMediaId, idOffset),
      };
    }),
  }));
}
