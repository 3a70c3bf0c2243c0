import type { CalendarDate, Profile, Version } from './types';

type SpokenVersion = Pick<Version, 'id' | 'childForm' | 'audio'>;

/** A version that was heard one or more years ago. */
export interface Memory {
  wordId: string;
  correctWord: string;
  heardOn: CalendarDate;
  yearsAgo: number;
  /** Orders the memories that share `heardOn`. */
  rank: number;
  profile: Profile;
  version: SpokenVersion;
  /** Has the id of `version` when the word has no later version. */
  currentVersion: SpokenVersion;
}

/** A date that is an exact anniversary, with its first memory. */
export interface Anniversary {
  date: CalendarDate;
  memory: Memory;
}

const YEAR_COUNT_NAMES = ['Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine', 'Ten'];

export function formatYearsAgo(yearsAgo: number): string {
  if (yearsAgo === 1) return 'One year ago';
  return `${YEAR_COUNT_NAMES[yearsAgo - 2] ?? yearsAgo} years ago`;
}
