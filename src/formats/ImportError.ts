export type ImportErrorCode =
  | 'unsupportedFormat'
  | 'fileTooLarge'
  | 'binaryFile'
  | 'invalidEncoding'
  | 'emptyFile'
  | 'truncatedXml'
  | 'malformedXml'
  | 'entityDeclaration'
  | 'notScreenplay';

/** A file that cannot be imported. `code` selects the message that users see. */
export class ImportError extends Error {
  name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** The 1-based line of a `malformedXml` error. */
    readonly lineNumber?: number,
  ) {
    super(message);
  }
}
