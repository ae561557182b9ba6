/** A `code` for the app to translate, with the parameters of its message. */
export type RosterErrorDetails =
  | { code: 'fileTooLarge'; maxMegabytes: number }
  | { code: 'tooManyStudents'; maxStudentCount: number }
  | { code: 'tableTooLarge' }
  | { code: 'legacyExcelFile' }
  | { code: 'passwordProtectedFile' }
  | { code: 'pdfFile' }
  | { code: 'unsupportedFile'; fileName: string }
  | { code: 'damagedFile' }
  | { code: 'invalidCharacters'; lineNumber: number }
  | { code: 'unclosedQuote'; lineNumber: number }
  | { code: 'noNamesFound' };

export class RosterError extends Error {
  readonly details: RosterErrorDetails;

  constructor(details: RosterErrorDetails, options?: ErrorOptions) {
    super(`Cannot read roster: ${JSON.stringify(details)}`, options);
    this.name = 'RosterError';
    this.details = details;
  }
}
