import type { components } from './apiSchema';

export type SyncErrorCode =
  /** The server's refusal, such as `invite_expired`, `invite_used` or `invalid_recovery_code`. */
  | components['schemas']['ErrorCode']
  /** The build has no server address. */
  | 'no_server'
  | 'offline'
  /** The phone is online, but the request failed or timed out. */
  | 'unreachable'
  | 'not_subscribed'
  /** The action needs the owner's account, or a profile that syncs. */
  | 'not_connected'
  /** Invites and joining need the `authorName` preference. */
  | 'name_required'
  /** The invite is for a profile that this phone owns. */
  | 'own_invite';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
    /** How long the server asked the client to wait. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
    this.name = 'SyncError';
  }
}

export function hasErrorCode(error: unknown, ...codes: SyncErrorCode[]): boolean {
  return error instanceof SyncError && codes.includes(error.code);
}
