import type {
  CalendarDate,
  HistoryEvent,
  MemberRole,
  Profile,
  Recording,
  SyncState,
  Timestamp,
  Version,
  Word,
} from './types';

export const WORD_SORTS = ['newest', 'alphabetical', 'versionCount'] as const;
export type WordSort = (typeof WORD_SORTS)[number];

export interface ProfileSummary extends Profile {
  wordCount: number;
  /** `editor` for a profile joined through an invite. */
  role: MemberRole;
  isShared: boolean;
  /** True for a joined profile whose sync has been refused. */
  isReadOnly: boolean;
}

export interface ProfileCard extends ProfileSummary {
  latestWord: WordSummary | null;
}

/** A word with the child's form and the recording of its current version. */
export interface WordSummary {
  id: string;
  profileId: string;
  correctWord: string;
  currentVersionId: string;
  childForm: string;
  audio: Recording | null;
  firstHeardOn: CalendarDate;
  versionCount: number;
  syncState: SyncState;
}

export interface WordDetails extends Word {
  syncState: SyncState;
  currentVersion: Version;
  /** Live versions, newest first. */
  versions: Version[];
}

export interface HistoryEntry extends HistoryEvent {
  isOwn: boolean;
}

/** An entry of Recently deleted: a whole word, or one version of a live word. */
export interface DeletedItem {
  entity: 'word' | 'version';
  id: string;
  profileId: string;
  correctWord: string;
  childForm: string;
  audio: Recording | null;
  deletedAt: Timestamp;
}
