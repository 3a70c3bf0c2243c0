import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  checksum_mismatch: 400,
  unauthorized: 401,
  invalid_recovery_code: 401,
  forbidden: 403,
  member_removed: 403,
  subscription_lapsed: 403,
  not_found: 404,
  profile_not_found: 404,
  media_not_found: 404,
  invite_not_found: 404,
  profile_conflict: 409,
  cursor_invalid: 409,
  media_conflict: 409,
  invite_used: 409,
  invite_expired: 410,
  profile_deleted: 410,
  payload_too_large: 413,
  too_many_changes: 413,
  storage_full: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

/** A refusal that is sent to the client. `message` never contains request content. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
