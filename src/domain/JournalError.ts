export type JournalErrorCode =
  /** The free word limit is reached. Unlimited words removes it. */
  | 'wordLimit'
  /** The free profile limit is reached. Extra profiles removes it. */
  | 'profileLimit'
  /** The owner of a joined profile has reached the free word limit. */
  | 'ownerWordLimit'
  | 'readOnly'
  | 'ownerOnly'
  | 'lastVersion'
  | 'notFound';

/** A write that a journal rule refuses. Nothing has been stored. */
export class JournalError extends Error {
  constructor(
    readonly code: JournalErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'JournalError';
  }
}
