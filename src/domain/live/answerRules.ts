import { type Language, LANGUAGES } from '../common/language';
import { TRUE_FALSE_OPTION_COUNT } from '../common/optionLetters';
import type { Points } from '../common/points';
import { collapseWhitespace } from '../common/text';
import { sumPoints } from '../exam/items';
import type { ActivityItem, Answer } from './records';

/** What is needed to check and score an answer, without the item's text. */
export interface AnswerRule extends Omit<ActivityItem, 'stem' | 'options'> {
  optionCount: number;
}

export function toAnswerRule(item: ActivityItem): AnswerRule {
  const { type, options, correctOptionIndex, acceptedAnswers, points } = item;
  const optionCount = type === 'tf' ? TRUE_FALSE_OPTION_COUNT : options.length;
  return { type, optionCount, correctOptionIndex, acceptedAnswers, points };
}

/** Trims `text`, collapses its spaces and lowercases it, so that "İYİ" is "iyi" and "ILIK" "ılık". */
export function normalizeEntry(text: string, language: Language): string {
  // toLocaleLowerCase would leave a combining dot after the "i" of "İ" outside Turkish.
  const dotted = collapseWhitespace(text.normalize('NFC')).replace(/İ/g, 'i');
  return (language === 'tr' ? dotted.replace(/I/g, 'ı') : dotted).toLowerCase();
}

/** A capital I may stand for either letter, depending on the student's keyboard. */
function isSameShortAnswer(first: string, second: string): boolean {
  const normalize = (text: string, language: Language) =>
    normalizeEntry(text, language).replace(/ /g, '');
  return LANGUAGES.some(language => normalize(first, language) === normalize(second, language));
}

export function isWordList(answer: Answer): answer is string[] {
  return Array.isArray(answer) && answer.every(entry => typeof entry === 'string');
}

export function isOptionOrder(answer: Answer): answer is number[] {
  return Array.isArray(answer) && answer.every(entry => typeof entry === 'number');
}

export function isAnswered(answer: Answer): boolean {
  if (typeof answer === 'string') return answer.trim() !== '';
  return isWordList(answer) ? answer.some(isAnswered) : answer !== null;
}

function isValidAnswer({ type, optionCount }: AnswerRule, answer: Answer): boolean {
  const isOptionIndex = (value: unknown) => typeof value === 'number' && value < optionCount;
  if (answer === null) return true;
  if (type === 'short') return typeof answer === 'string';
  if (type === 'words') return isWordList(answer);
  if (type !== 'order') return isOptionIndex(answer);
  return (
    isOptionOrder(answer) &&
    answer.length === optionCount &&
    new Set(answer.filter(isOptionIndex)).size === optionCount
  );
}

export function areValidAnswers(rules: readonly AnswerRule[], answers: readonly Answer[]): boolean {
  return (
    answers.length === rules.length &&
    rules.every((rule, index) => isValidAnswer(rule, answers[index]))
  );
}

export function isCorrectAnswer(rule: AnswerRule, answer: Answer): boolean {
  if (typeof answer === 'number') return answer === rule.correctOptionIndex;
  return (
    typeof answer === 'string' &&
    rule.acceptedAnswers.some(accepted => isSameShortAnswer(accepted, answer))
  );
}

export function scoreAnswers(rules: readonly AnswerRule[], answers: readonly Answer[]): Points {
  return sumPoints(rules.filter((rule, index) => isCorrectAnswer(rule, answers[index])));
}
