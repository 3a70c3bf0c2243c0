export interface ZipLimits {
  maxByteCount: number;
  maxEntryCount: number;
}

/** What a ZIP without the ZIP64 extension can hold. */
export const ZIP_LIMITS: ZipLimits = { maxByteCount: 0xffff_ffff, maxEntryCount: 0xffff };

/** An import holds one entry in memory at a time. */
export const MAX_ENTRY_BYTE_COUNT = 64 * 1024 * 1024;
