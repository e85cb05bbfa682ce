import type { QuestionDraft } from '../bank/questionRules';

/** A question with what it refers to, so that a writer needs no workspace. */
export interface ExportedQuestion extends QuestionDraft {
  outcomeCodes: string[];
  /** By file id. */
  pictures: ReadonlyMap<string, { mimeType: string; base64: string }>;
}
