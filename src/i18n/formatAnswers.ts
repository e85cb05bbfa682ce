import type { TFunction } from 'i18next';
import { OPTION_LETTERS } from '../domain/common/optionLetters';
import type { ExamItem } from '../domain/exam/records';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import type { ResultChange, SheetAnswer } from '../domain/grading/records';
import { formatScore } from './formatNumbers';
import type { Locale } from './types';

/** Returns the labels of an item's bubbles, as the answer sheet prints them. */
export function getBubbleLabels(item: ExamItem, t: TFunction): string[] {
  if (item.type === 'tf') return [t('sheet.print.trueLetter'), t('sheet.print.falseLetter')];
  return OPTION_LETTERS.slice(0, item.optionCount);
}

export function formatBubbles(
  item: ExamItem,
  printedIndexes: readonly number[],
  t: TFunction,
): string {
  const labels = getBubbleLabels(item, t);
  return printedIndexes.map(index => labels[index]).join(', ');
}

/** Returns the printed indexes of the bubbles that count as right. */
export function listKeyBubbles({ optionOrder, acceptedOptionIndexes }: AnswerKeyEntry): number[] {
  return optionOrder.flatMap((optionIndex, printedIndex) =>
    acceptedOptionIndexes.includes(optionIndex) ? [printedIndex] : [],
  );
}

export function formatAnswer(item: ExamItem, answer: SheetAnswer, { t, language }: Locale): string {
  if (answer.kind === 'missing') return t('grading.status.missing');
  if (answer.kind === 'bubbles') {
    return formatBubbles(item, answer.markedIndexes, t) || t('grading.status.blank');
  }
  if (answer.awardedPoints === null) return t('grading.status.pending');
  return formatScore({ points: answer.awardedPoints, maxPoints: item.points }, language);
}

/** `items` are in printed order. */
export function describeChange(
  change: ResultChange,
  items: readonly ExamItem[],
  locale: Locale,
): string {
  const { t } = locale;
  if (change.kind === 'rescan') return t('grading.history.rescan');
  if (change.kind !== 'answer') {
    const before = change.before || t('grading.status.blank');
    return t(`grading.history.${change.kind}`, { before, after: change.after });
  }
  const item = items[change.answerIndex];
  return t('grading.history.answer', {
    number: change.answerIndex + 1,
    before: formatAnswer(item, change.before, locale),
    after: formatAnswer(item, change.after, locale),
  });
}

export function describeKey(entry: AnswerKeyEntry, t: TFunction): string {
  if (entry.isVoided) return t('grading.status.voided');
  if (entry.isCreditedToAll) return t('grading.status.credited');
  const key =
    formatBubbles(entry.item, listKeyBubbles(entry), t) || entry.item.acceptedAnswers.join(' · ');
  return key === '' ? t('grading.regrade.kinds.asMarked') : t('grading.key', { key });
}
