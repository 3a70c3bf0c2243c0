import { toCalendarDate } from '@/domain/calendarDate';
import { listMediaReferences, type MediaReference } from '@/domain/media';
import type { Draft } from '@/domain/types';
import type { WordBundle } from '@/storage/archiveRecords';

import { sanitizeFileName } from '../fileNames';

/** A file with its path in the archive, before a counter and the extension are added. */
export interface NamedMedia extends MediaReference {
  stem: string;
}

/** Returns the path of a media file in the archive, or undefined when the file is missing. */
export type MediaPathLookup = (mediaId: string | null | undefined) => string | undefined;

const DIRECTORIES = { audio: 'Recordings', photo: 'Photos' };
const DELETED_DIRECTORY = 'Recently deleted';

export function nameAvatar(mediaId: string, profileName: string): NamedMedia {
  return { mediaId, kind: 'photo', stem: `${DIRECTORIES.photo}/${sanitizeFileName(profileName)}` };
}

export function nameDraft({ audio, createdAt }: Draft): NamedMedia {
  const stem = `${DIRECTORIES.audio}/To name/${toCalendarDate(createdAt)}`;
  return { mediaId: audio.mediaId, kind: 'audio', stem };
}

/** A word's files sort together, and its recordings by date. */
export function nameWordMedia({ word, versions, historyEvents }: WordBundle): NamedMedia[] {
  const wordName = sanitizeFileName(word.correctWord);
  const versionsByMediaId = new Map(versions.map((version) => [version.audio?.mediaId, version]));
  return listMediaReferences({ words: [word], versions, historyEvents }).map(
    ({ mediaId, kind }) => {
      const version = versionsByMediaId.get(mediaId);
      const isDeleted = word.deletedAt !== null || (version?.deletedAt ?? null) !== null;
      const isReplaced = !version && mediaId !== word.photoMediaId;
      const liveDirectory = isReplaced ? `${DIRECTORIES[kind]}/Replaced` : DIRECTORIES[kind];
      const name = version
        ? `${wordName} - ${version.heardOn} - ${sanitizeFileName(version.childForm)}`
        : wordName;
      return { mediaId, kind, stem: `${isDeleted ? DELETED_DIRECTORY : liveDirectory}/${name}` };
    },
  );
}
