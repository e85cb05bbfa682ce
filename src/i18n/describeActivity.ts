import type { TFunction } from 'i18next';
import { MINUTE_MS, SECOND_MS } from '../domain/common/time';
import type { QuestionOutcome } from '../domain/live/aggregateAnswers';
import type { ActivityItem } from '../domain/live/records';
import { toPlainText } from '../domain/richText/toPlainText';
import { listOptionMarkups } from './listOptionMarkups';

export function listOptionLabels(item: ActivityItem, t: TFunction): string[] {
  return listOptionMarkups(item, t).map(toPlainText);
}

export function describeKey(item: ActivityItem, t: TFunction): string {
  return item.correctOptionIndex === null
    ? item.acceptedAnswers.join(' / ')
    : listOptionLabels(item, t)[item.correctOptionIndex];
}

/** As in "2x cos x (12 students)". */
export function describeWrongAnswer(
  item: ActivityItem,
  { value, count }: NonNullable<QuestionOutcome['commonestWrong']>,
  t: TFunction,
): string {
  const answer = typeof value === 'number' ? listOptionLabels(item, t)[value] : value;
  return t('live.results.wrongAnswer', { answer, count });
}

export function formatElapsedTime(durationMs: number, t: TFunction): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = Math.max(0, Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return minutes > 0
    ? t('live.results.minutesAndSeconds', { minutes, seconds: String(seconds).padStart(2, '0') })
    : t('live.results.seconds', { seconds });
}
