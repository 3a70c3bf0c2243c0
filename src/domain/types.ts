/** A calendar date as `YYYY-MM-DD`. It has no time zone and never passes through UTC. */
export type CalendarDate = string;

/** An instant in milliseconds since the Unix epoch. */
export type Timestamp = number;

export const PROFILE_COLORS = ['teal', 'orange', 'pink', 'purple', 'green', 'blue'] as const;
export type ProfileColor = (typeof PROFILE_COLORS)[number];

export type MemberRole = 'owner' | 'editor';
export type MemberStatus = 'invited' | 'accepted' | 'removed';
export type MediaKind = 'audio' | 'photo';
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface Recording {
  mediaId: string;
  /** Duration of the whole file, regardless of the trim range. */
  durationMs: number;
  /** Metered levels of the whole file (see `encodeLevels`), or null for an attached file. */
  levels: string | null;
  trimStartMs: number | null;
  trimEndMs: number | null;
}

export interface Authored {
  /** The server's id for the author, or null for an entry made on this device. */
  authorId: string | null;
  /** Empty when the author had not entered a name. */
  authorName: string;
}

export interface Profile {
  id: string;
  name: string;
  birthDate: CalendarDate | null;
  color: ProfileColor;
  avatarMediaId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Word {
  id: string;
  profileId: string;
  correctWord: string;
  meaning: string | null;
  photoMediaId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Version extends Authored {
  id: string;
  profileId: string;
  wordId: string;
  childForm: string;
  heardOn: CalendarDate;
  audio: Recording | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

export const HISTORY_EVENT_TYPES = [
  'created',
  'edited',
  'versionAdded',
  'recordingReplaced',
  'photoChanged',
] as const;
export type HistoryEventType = (typeof HISTORY_EVENT_TYPES)[number];

export interface HistoryEvent extends Authored {
  id: string;
  profileId: string;
  wordId: string;
  versionId: string | null;
  type: HistoryEventType;
  /** For `edited`: `correctWord`, `meaning`, `childForm`, `heardOn` or `trim`. */
  field: string | null;
  oldValue: string | null;
  newValue: string | null;
  /** Photos for `photoChanged`, recordings for every other type. */
  oldMediaId: string | null;
  newMediaId: string | null;
  at: Timestamp;
}

/** A recording that belongs to a profile and has no word yet. Its id is its media id. */
export interface Draft {
  id: string;
  profileId: string;
  audio: Recording;
  createdAt: Timestamp;
}

export interface ShareMember {
  id: string;
  profileId: string;
  displayName: string;
  role: MemberRole;
  status: MemberStatus;
}

export interface Entitlements {
  unlimitedWords: boolean;
  extraProfiles: boolean;
  syncActive: boolean;
  syncExpiresAt: Timestamp | null;
  lastVerifiedAt: Timestamp;
}
