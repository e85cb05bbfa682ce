import type { ScoredAnswer } from '../grading/scoreResult';
import { type ExamVersion, isMeasured } from './examVersions';
import { getScoreRatio } from './ranking';

/** The answers of one version. Every array has one element for each student, in the same order. */
export interface ResponseMatrix {
  scoreRatios: number[];
  rightCounts: number[];
  /** Holds measured items only. */
  answersByItemId: Map<string, ScoredAnswer[]>;
}

export function buildResponseMatrix({ booklets, results }: ExamVersion): ResponseMatrix {
  const answersByItemId = new Map<string, ScoredAnswer[]>(
    booklets[0].entries.filter(isMeasured).map(({ item }) => [item.id, []]),
  );
  const rightCounts = results.map(({ score: { answers } }) => {
    let rightCount = 0;
    for (let index = 0; index < answers.length; index++) {
      const answer = answers[index];
      const itemAnswers = answersByItemId.get(answer.entry.item.id);
      if (!itemAnswers) continue;
      itemAnswers.push(answer);
      if (answer.status === 'right') rightCount++;
    }
    return rightCount;
  });
  const scoreRatios = results.map(({ score }) => getScoreRatio(score));
  return { scoreRatios, rightCounts, answersByItemId };
}
