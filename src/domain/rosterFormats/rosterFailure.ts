export interface RosterFailure {
  cause:
    | 'encoding'
    | 'binary'
    | 'malformed-quotes'
    | 'too-many-rows'
    | 'line-too-long'
    | 'unreadable-workbook'
    | 'workbook-too-large'
    | 'no-number-column'
    | 'no-name-column'
    | 'no-students'
    | 'scientific-notation'
    | 'duplicate-number'
    | 'number-too-long'
    | 'name-too-long'
    | 'not-a-gradebook';
  /** The first line at fault. */
  lineNumber?: number;
  /** For a duplicate, the line on which the number first appeared. */
  earlierLineNumber?: number;
  /** The cell at fault. */
  text?: string;
}
