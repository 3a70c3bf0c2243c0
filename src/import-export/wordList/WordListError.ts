type WordListErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'workbook'
  | 'notUtf8'
  | 'unclosedQuote';

/** A list that cannot be read at all. A fault in one row is a `RowProblem` instead. */
export class WordListError extends Error {
  constructor(
    readonly code: WordListErrorCode,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
    this.name = 'WordListError';
  }
}
