import type { QuestionBank } from '../bank/questionBank';
import { isCourseWeek, type QuestionDraft } from '../bank/questionRules';
import type { QuestionContent, QuestionTags } from '../bank/records';
import { indexBy } from '../common/collections';
import { collapseWhitespace, foldText } from '../common/text';
import { formatMarkup } from '../richText/formatMarkup';
import { parseMarkup } from '../richText/parseMarkup';
import { replacePictures } from '../richText/pictureMarkup';
import type { ImportWarning, SkipReason, SourceQuestion } from './sourceEntry';

export interface ReadQuestion extends Pick<
  SourceQuestion,
  'week' | 'outcomeCodes' | 'estimatedDifficulty'
> {
  /** Counted from 1 among all the questions of the source. */
  position: number;
  content: QuestionContent;
  topic: string;
  warnings: ImportWarning[];
}

export interface SkippedQuestion {
  position: number;
  reason: SkipReason;
  /** Plain text. */
  excerpt: string;
}

export interface ImportCandidate extends ReadQuestion {
  outcomeIds: string[];
  duplicateOf: 'bank' | 'source' | null;
}

function normalizeMarkup(markup: string): string {
  const canonical = /[*`<$\\]/.test(markup) ? formatMarkup(parseMarkup(markup)) : markup;
  return collapseWhitespace(replacePictures(canonical, picture => ` ${picture.fileId} `));
}

/** Equal for questions that differ only in spacing, spelling of markup, or order of options. */
export function getFingerprint(content: QuestionContent): string {
  const options = content.options.map(normalizeMarkup);
  const key = options[content.correctOptionIndex ?? -1] ?? content.correctOptionIndex;
  const answers = [...options, ...content.acceptedAnswers].sort();
  return [normalizeMarkup(content.stem), key, ...answers].join('\n');
}

/** Returns a function that matches each read question, in order, against the target course. */
export function createCandidateMatcher(
  { course, outcomes }: Pick<QuestionBank, 'course' | 'outcomes'>,
  bankFingerprints: ReadonlySet<string>,
) {
  const outcomesByCode = indexBy(outcomes, outcome => foldText(outcome.code));
  const sourceFingerprints = new Set<string>();

  return (question: ReadQuestion): ImportCandidate => {
    const { week, outcomeCodes = [] } = question;
    const fingerprint = getFingerprint(question.content);
    const repeatOf = sourceFingerprints.has(fingerprint) ? 'source' : null;
    sourceFingerprints.add(fingerprint);

    const warnings = [...question.warnings];
    const outcomeIds = outcomeCodes.flatMap(code => outcomesByCode.get(foldText(code))?.id ?? []);
    if (outcomeIds.length < outcomeCodes.length) warnings.push('unknownOutcome');
    const hasValidWeek = week === undefined || isCourseWeek(week, course.weekCount);
    if (!hasValidWeek) warnings.push('invalidWeek');
    return {
      ...question,
      week: hasValidWeek ? week : undefined,
      outcomeIds: [...new Set(outcomeIds)],
      warnings,
      duplicateOf: bankFingerprints.has(fingerprint) ? 'bank' : repeatOf,
    };
  };
}

/** A question that lacks a picture could reach a paper unanswerable, so it must be chosen. */
export function isSelectedByDefault({ duplicateOf, warnings }: ImportCandidate): boolean {
  return duplicateOf === null && !warnings.includes('missingMedia');
}

/** `defaultTags` fill in whatever the source did not give. */
export function toImportedDraft(
  candidate: ImportCandidate,
  defaultTags: QuestionTags,
): QuestionDraft {
  return {
    ...candidate.content,
    topic: candidate.topic || collapseWhitespace(defaultTags.topic),
    week: candidate.week ?? defaultTags.week,
    outcomeIds: candidate.outcomeIds.length > 0 ? candidate.outcomeIds : defaultTags.outcomeIds,
    estimatedDifficulty: candidate.estimatedDifficulty ?? null,
  };
}
