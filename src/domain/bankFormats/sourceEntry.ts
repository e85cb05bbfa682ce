import type { ContentIssue } from '../bank/questionRules';
import type { Difficulty, QuestionType } from '../bank/records';
import type { Points } from '../common/points';

export const MAX_IMPORTED_QUESTIONS = 10_000;
export const FULL_CREDIT = 100;

export type BankRefusalCause =
  | 'binary'
  | 'encoding'
  | 'malformed-quotes'
  | 'no-questions'
  | 'too-deep'
  | 'too-large'
  | 'too-many-rows'
  | 'truncated';

/** Thrown by a parser when the whole file must be refused. */
export class BankFormatError extends Error {
  constructor(
    override readonly cause: BankRefusalCause,
    readonly lineNumber = 0,
  ) {
    super(`Bank refused with cause ${cause}`);
  }
}

export type SkipReason =
  ContentIssue['cause'] | 'unsupportedType' | 'multipleAnswers' | 'unclearKey' | 'malformed';

export type ImportWarning =
  'missingMedia' | 'partialCredit' | 'invalidPoints' | 'invalidWeek' | 'unknownOutcome';

export interface EmbeddedPicture {
  /** Empty when the source only links to the picture. */
  base64: string;
  /** The display size that the source asks for. */
  width?: number;
  height?: number;
}

/** What converting a question's texts collects besides their markup. */
export interface TextAttachments {
  /** Until the pictures are decoded, a `fileId` in the markup is an index into this list. */
  pictures: EmbeddedPicture[];
  warnings: Set<ImportWarning>;
}

export interface SourceAnswer {
  text: string;
  /** In per cent. */
  credit: number;
}

export interface SourceQuestion extends TextAttachments {
  kind: 'question';
  type: QuestionType;
  stem: string;
  /** Markup for `mc`, plain text for `short`, and True then False for `tf`. */
  answers: SourceAnswer[];
  /** From the outermost category to the innermost. */
  categoryPath?: string[];
  keepOptionOrder?: boolean;
  points?: Points;
  week?: number;
  outcomeCodes?: string[];
  estimatedDifficulty?: Difficulty;
}

export type SourceEntry =
  | SourceQuestion
  | { kind: 'skipped'; reason: SkipReason; stem: string }
  /** A heading, description or other text that is not a question. */
  | { kind: 'passage' };

export function createTextAttachments(): TextAttachments {
  return { pictures: [], warnings: new Set() };
}

/** Registers `picture` and returns the reference that stands for it in the markup. */
export function attachPicture(
  { pictures }: TextAttachments,
  picture: EmbeddedPicture,
  description: string,
) {
  const fileId = String(pictures.push(picture) - 1);
  return { kind: 'picture' as const, fileId, width: 1, height: 1, description };
}
