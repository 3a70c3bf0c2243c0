import type { HistoryEvent, MediaKind, Profile, Version, Word } from './types';

export const MEDIA_DIRECTORY = 'media';
export const MEDIA_EXTENSIONS: Record<MediaKind, string> = { audio: 'm4a', photo: 'jpg' };

export interface MediaReference {
  mediaId: string;
  kind: MediaKind;
}

/** A reference together with the word whose record holds it; null for an avatar. */
export interface WordMediaReference extends MediaReference {
  wordId: string | null;
}

export interface JournalRecords {
  profiles?: Pick<Profile, 'avatarMediaId'>[];
  words?: Pick<Word, 'id' | 'photoMediaId'>[];
  versions?: Pick<Version, 'wordId' | 'audio'>[];
  historyEvents?: Pick<HistoryEvent, 'wordId' | 'type' | 'oldMediaId' | 'newMediaId'>[];
}

/** Returns the file's path relative to the document directory. */
export function getMediaPath({ mediaId, kind }: MediaReference): string {
  return `${MEDIA_DIRECTORY}/${mediaId}.${MEDIA_EXTENSIONS[kind]}`;
}

/** Returns each file that `records` name, once. */
export function listMediaReferences(records: JournalRecords): WordMediaReference[] {
  const references = new Map<string, WordMediaReference>();
  const addReference = (mediaId: string | null, kind: MediaKind, wordId: string | null): void => {
    if (mediaId !== null) references.set(mediaId, { mediaId, kind, wordId });
  };
  for (const profile of records.profiles ?? []) addReference(profile.avatarMediaId, 'photo', null);
  for (const word of records.words ?? []) addReference(word.photoMediaId, 'photo', word.id);
  for (const version of records.versions ?? []) {
    addReference(version.audio?.mediaId ?? null, 'audio', version.wordId);
  }
  for (const event of records.historyEvents ?? []) {
    const kind = event.type === 'photoChanged' ? 'photo' : 'audio';
    addReference(event.oldMediaId, kind, event.wordId);
    addReference(event.newMediaId, kind, event.wordId);
  }
  return [...references.values()];
}
