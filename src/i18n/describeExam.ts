import type { TFunction } from 'i18next';
import type { Language } from '../domain/common/language';
import { type Points, toDecimal } from '../domain/common/points';
import { getVersionCode } from '../domain/exam/examState';
import type { ExamGeneration } from '../domain/exam/records';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import { formatBubbles, listKeyBubbles } from './formatAnswers';
import { formatPoints } from './formatNumbers';

export function describePoints(points: Points, t: TFunction, language: Language): string {
  return t('exams.points', { count: toDecimal(points), points: formatPoints(points, language) });
}

/** The mark by which a paper, its answer sheets and its key are matched. */
export function describeVersion(
  generation: Pick<ExamGeneration, 'id' | 'sequenceNumber'>,
  t: TFunction,
): string {
  return t('exams.versionWithCode', {
    number: generation.sequenceNumber,
    code: getVersionCode(generation),
  });
}

/** The accepted letters as a booklet prints them, the model answers, or what replaced them. */
export function describeKeyEntry(entry: AnswerKeyEntry, t: TFunction): string {
  const { item } = entry;
  if (entry.isVoided) return t('exams.key.voided');
  if (entry.isCreditedToAll) return t('exams.key.creditedToAll');
  if (item.type === 'short') return item.acceptedAnswers.join('; ') || t('exams.key.written');
  return formatBubbles(item, listKeyBubbles(entry), t);
}

export function getStandardInstructions(t: TFunction, bookletCount: number): string {
  return t('paper.instructions', { count: bookletCount });
}
