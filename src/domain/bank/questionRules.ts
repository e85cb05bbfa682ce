import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  TRUE_FALSE_OPTION_COUNT,
} from '../common/optionLetters';
import { MAX_QUESTION_POINTS, type Points } from '../common/points';
import { collapseWhitespace } from '../common/text';
import type { Question, QuestionContent } from './records';

export const MAX_STEM_LENGTH = 10_000;
const MAX_OPTION_LENGTH = 4000;
const MAX_ANSWER_LENGTH = 200;
export const MAX_TOPIC_LENGTH = 120;

/** A question before it has an id and a course. */
export type QuestionDraft = Omit<Question, 'id' | 'courseId' | 'createdAt' | 'updatedAt'>;

type AnswerableContent = Omit<QuestionContent, 'points' | 'keepOptionOrder'>;

export interface ContentIssue {
  cause:
    | 'emptyStem'
    | 'tooLong'
    | 'tooFewOptions'
    | 'tooManyOptions'
    | 'emptyOption'
    | 'duplicateOption'
    | 'noKey'
    | 'keyNotAnOption'
    | 'noAcceptedAnswer';
  field: Exclude<keyof AnswerableContent, 'type'>;
  /** The index into `options`, for an issue with one option. */
  index?: number;
}

export function isCourseWeek(week: number, weekCount: number): boolean {
  return Number.isInteger(week) && week >= 1 && week <= weekCount;
}

export function areValidPoints(points: Points): boolean {
  return points > 0 && points <= MAX_QUESTION_POINTS;
}

/** Case is significant, because "Co" and "CO" are different options. */
export function findOptionTextIssues(options: readonly string[]): ContentIssue[] {
  const field = 'options';
  return options.map(collapseWhitespace).flatMap((text, index, texts): ContentIssue[] => {
    if (text === '') return [{ cause: 'emptyOption', field, index }];
    if (text.length > MAX_OPTION_LENGTH) return [{ cause: 'tooLong', field, index }];
    return texts.indexOf(text) < index ? [{ cause: 'duplicateOption', field, index }] : [];
  });
}

function findOptionIssues(options: readonly string[]): ContentIssue[] {
  const field = 'options';
  if (options.length < MIN_OPTION_COUNT) return [{ cause: 'tooFewOptions', field }];
  if (options.length > MAX_OPTION_COUNT) return [{ cause: 'tooManyOptions', field }];
  return findOptionTextIssues(options);
}

function findKeyIssues(keyIndex: number | null, optionCount: number): ContentIssue[] {
  const field = 'correctOptionIndex';
  if (keyIndex === null) return [{ cause: 'noKey', field }];
  return keyIndex >= 0 && keyIndex < optionCount ? [] : [{ cause: 'keyNotAnOption', field }];
}

function findAnswerIssues(content: AnswerableContent): ContentIssue[] {
  const { type, options, correctOptionIndex, acceptedAnswers } = content;
  if (type === 'mc') {
    return [...findOptionIssues(options), ...findKeyIssues(correctOptionIndex, options.length)];
  }
  if (type === 'tf') return findKeyIssues(correctOptionIndex, TRUE_FALSE_OPTION_COUNT);
  const field = 'acceptedAnswers';
  if (acceptedAnswers.length === 0) return [{ cause: 'noAcceptedAnswer', field }];
  const isTooLong = acceptedAnswers.some(answer => answer.length > MAX_ANSWER_LENGTH);
  return isTooLong ? [{ cause: 'tooLong', field }] : [];
}

/** The rules that both the editor and the importers apply. Empty when `content` is valid. */
export function findContentIssues(content: AnswerableContent): ContentIssue[] {
  const issues = findAnswerIssues(content);
  if (content.stem.trim() === '') issues.unshift({ cause: 'emptyStem', field: 'stem' });
  if (content.stem.length > MAX_STEM_LENGTH) issues.unshift({ cause: 'tooLong', field: 'stem' });
  return issues;
}
