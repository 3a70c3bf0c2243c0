export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_PUSH_CHANGE_COUNT = 2_000;
export const MAX_PUSH_BYTES = 4 * 1024 ** 2;
export const MAX_JSON_BYTES = 4 * 1024;
export const MAX_MEDIA_BYTES = 10 * 1024 ** 2;
export const MAX_PULL_RECORD_COUNT = 2_000;
export const FREE_WORD_COUNT = 5;

export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const SUBSCRIPTION_GRACE_MS = 7 * DAY_MS;
export const DELETED_RETENTION_MS = 30 * DAY_MS;
export const UNREFERENCED_MEDIA_GRACE_MS = DAY_MS;

/** What one word, version or history event counts toward the account's quota. */
export const RECORD_QUOTA_BYTES = 1024;
