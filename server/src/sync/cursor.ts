import { ApiError } from '../http/errors.js';
import type { Profile } from '../profiles/repository.js';

export function formatCursor(profile: Profile, revision: number): string {
  return `${profile.epoch}.${revision}`;
}

/** Returns the cursor's revision. A cursor that this database never issued is refused. */
export function parseCursor(profile: Profile, cursor: string | undefined): number {
  if (!cursor) return 0;
  const [, epoch, revision] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch !== profile.epoch || Number(revision) > profile.revision) {
    throw new ApiError('cursor_invalid', 'The cursor is from another epoch or beyond the head');
  }
  return Number(revision);
}
