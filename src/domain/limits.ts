export const FREE_PROFILE_COUNT = 1;
export const FREE_WORD_COUNT = 5;

export const MAX_NAME_LENGTH = 40;
export const MAX_WORD_LENGTH = 100;
export const MAX_MEANING_LENGTH = 500;

export const MAX_RECORDING_DURATION_MS = 60_000;
export const MAX_MEDIA_BYTE_COUNT = 10 * 1024 * 1024;

export const DELETED_RETENTION_DAYS = 30;
