import { createRange } from '../common/collections';
import { type Points, toDecimal } from '../common/points';
import { sortByText } from '../common/text';
import type { ExamItem } from '../exam/records';
import type { GradedExam, GradedResult } from './gradeExam';

export interface WrittenAnswer {
  gradedResult: GradedResult;
  answerIndex: number;
  awardedPoints: Points | null;
  /** Those of the result's own generation, which may differ from the others'. */
  maxPoints: Points;
}

export interface WrittenQuestion {
  item: ExamItem;
  /** Across all booklets, in order of student number. */
  answers: WrittenAnswer[];
  unmarkedCount: number;
}

/** Groups written answers by question. Voided and credited questions need no marking. */
export function listWrittenQuestions({
  generations,
  gradedResults,
}: GradedExam): WrittenQuestion[] {
  const questionsByItemId = new Map<string, WrittenQuestion>();
  const usedIds = new Set(gradedResults.map(({ result }) => result.generationId));
  for (const item of generations.flatMap(({ id, items }) => (usedIds.has(id) ? items : []))) {
    questionsByItemId.set(item.id, { item, answers: [], unmarkedCount: 0 });
  }
  const sortedResults = sortByText(
    gradedResults,
    ({ result }) => `${result.studentNumber} ${result.id}`,
  );
  for (const gradedResult of sortedResults) {
    gradedResult.score.answers.forEach(({ entry }, answerIndex) => {
      const answer = gradedResult.result.answers[answerIndex];
      if (answer.kind !== 'written' || entry.isVoided || entry.isCreditedToAll) return;
      const question = questionsByItemId.get(entry.item.id);
      if (!question) return;
      const { awardedPoints } = answer;
      const maxPoints = entry.item.points;
      question.answers.push({ gradedResult, answerIndex, awardedPoints, maxPoints });
      if (awardedPoints === null) question.unmarkedCount++;
    });
  }
  return [...questionsByItemId.values()].filter(question => question.answers.length > 0);
}

/** Returns whole points for a question of 3 to 10 whole points, and quarters of any other. */
export function suggestPartPoints(maxPoints: Points): Points[] {
  const decimal = toDecimal(maxPoints);
  const stepCount = Number.isInteger(decimal) && decimal >= 3 && decimal <= 10 ? decimal : 4;
  const steps = createRange(stepCount - 1, 1).map(step =>
    Math.round((maxPoints * step) / stepCount),
  );
  return [...new Set(steps)];
}
