import type { GradedResult } from './gradeExam';

export interface PendingWorkCounts {
  unreviewedSheetCount: number;
  unmarkedAnswerCount: number;
}

export function countPendingWork(gradedResults: readonly GradedResult[]): PendingWorkCounts {
  const counts = { unreviewedSheetCount: 0, unmarkedAnswerCount: 0 };
  for (const { result, score } of gradedResults) {
    if (score.incompleteReasons.includes('unreviewedDoubt')) counts.unreviewedSheetCount++;
    if (score.incompleteReasons.includes('unmarkedAnswer')) {
      counts.unmarkedAnswerCount += score.answers.filter(
        ({ status }, index) => status === 'pending' && result.answers[index]?.kind === 'written',
      ).length;
    }
  }
  return counts;
}
