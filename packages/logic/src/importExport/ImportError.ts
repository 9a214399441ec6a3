/** The whole file cannot be imported. A problem with one row is a `RowNote` instead. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}
