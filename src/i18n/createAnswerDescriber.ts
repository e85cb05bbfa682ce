import { memoize } from '../domain/common/memoize';
import type { Points } from '../domain/common/points';
import type { AnswerKeyEntry } from '../domain/grading/answerKey';
import type { GradedResult } from '../domain/grading/gradeExam';
import type { AnswerStatus } from '../domain/grading/scoreResult';
import { formatBubbles, getBubbleLabels, listKeyBubbles } from './formatAnswers';
import { formatPoints, NO_VALUE } from './formatNumbers';
import type { Locale } from './types';

export interface AnswerDescription {
  questionNumber: number;
  stem: string;
  statusText: string;
  tone?: 'good' | 'caution' | 'bad';
  markedText: string;
  keyText: string;
  pointsText: string;
}

const STATUS_TONES: Partial<Record<AnswerStatus, AnswerDescription['tone']>> = {
  right: 'good',
  partial: 'caution',
  wrong: 'bad',
};

function formatKey(entry: AnswerKeyEntry, t: Locale['t']): string {
  if (entry.item.type === 'short') return entry.item.acceptedAnswers.at(0) || NO_VALUE;
  return formatBubbles(entry.item, listKeyBubbles(entry), t);
}

/**
 * Returns a function that describes a result's answers with the letters of its own booklet.
 * Its texts are memoized, because the reports of a class describe tens of thousands of answers.
 */
export function createAnswerDescriber({ t, language }: Locale) {
  const getStatusText = memoize((status: AnswerStatus) => t(`grading.status.${status}`));
  const getPointsText = memoize((points: Points) => formatPoints(points, language));
  const getKeyText = memoize((entry: AnswerKeyEntry) => formatKey(entry, t));
  const getLabels = memoize((entry: AnswerKeyEntry) => getBubbleLabels(entry.item, t));
  const creditedText = t('analysis.verdicts.creditedToAll');
  const writtenText = t('analysis.answers.written');

  return ({ result, score }: Pick<GradedResult, 'result' | 'score'>): AnswerDescription[] =>
    score.answers.map(({ entry, status, earnedPoints }, answerIndex) => {
      const sheetAnswer = result.answers[answerIndex];
      const markedIndexes = sheetAnswer?.kind === 'bubbles' ? sheetAnswer.markedIndexes : [];
      const markedLetters = markedIndexes.map(index => getLabels(entry)[index]).join(', ');
      const isScored = status !== 'pending' && status !== 'voided';
      return {
        questionNumber: answerIndex + 1,
        stem: entry.item.stem,
        tone: STATUS_TONES[status],
        statusText: entry.isCreditedToAll ? creditedText : getStatusText(status),
        markedText: entry.item.type === 'short' ? writtenText : markedLetters || NO_VALUE,
        keyText: getKeyText(entry),
        pointsText: isScored
          ? `${getPointsText(earnedPoints)}/${getPointsText(entry.item.points)}`
          : NO_VALUE,
      };
    });
}
