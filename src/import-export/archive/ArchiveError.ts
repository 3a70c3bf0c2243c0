export type ArchiveErrorCode =
  | 'notZip'
  /** The file starts like a ZIP and lacks its end. */
  | 'truncated'
  /** A ZIP without a Lellow manifest. */
  | 'foreignZip'
  | 'newerFormat'
  | 'unsafePath'
  | 'tooLarge'
  /** Packed again with a password, another compression method or ZIP64. */
  | 'unsupportedZip'
  | 'multipleArchives'
  /** A file that the manifest lists is absent, or its content has changed. */
  | 'damaged';

/** An archive that cannot be imported. Nothing has been stored. */
export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ArchiveError';
  }
}
