import type { TFunction } from 'i18next';
import type { QuestionType } from '../domain/bank/records';
import type { Language } from '../domain/common/language';
import { OPTION_LETTERS, TRUE_OPTION_INDEX } from '../domain/common/optionLetters';
import { type Points, toDecimal } from '../domain/common/points';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import { formatPoints } from './formatNumbers';

export function describePoints(points: Points, t: TFunction, language: Language): string {
  return t('exams.points', { count: toDecimal(points), points: formatPoints(points, language) });
}

export function getOptionLabel(t: TFunction, type: QuestionType, printedIndex: number): string {
  if (type !== 'tf') return OPTION_LETTERS[printedIndex];
  return t(printedIndex === TRUE_OPTION_INDEX ? 'common.true' : 'common.false')[0];
}

/** The accepted letters as a booklet prints them, the model answers, or what replaced them. */
export function describeKeyEntry(entry: AnswerKeyEntry, t: TFunction): string {
  const { item, optionOrder, acceptedOptionIndexes } = entry;
  if (entry.isVoided) return t('exams.key.voided');
  if (entry.isCreditedToAll) return t('exams.key.creditedToAll');
  if (item.type === 'short') return item.acceptedAnswers.join('; ') || t('exams.key.written');
  return optionOrder
    .flatMap((optionIndex, printedIndex) =>
      acceptedOptionIndexes.includes(optionIndex) ? getOptionLabel(t, item.type, printedIndex) : [],
    )
    .join(', ');
}

export function getStandardInstructions(t: TFunction, bookletCount: number): string {
  return t('paper.instructions', { count: bookletCount });
}
