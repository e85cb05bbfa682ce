import type { Difficulty, Question } from '../bank/records';
import { groupBy, indexBy, sumBy } from '../common/collections';
import type { Exam } from '../exam/records';
import type { GradedExam } from '../grading/gradeExam';
import { analyzeVersions, type ItemAnalysis } from './analyzeVersions';
import { MIN_SAMPLE_SIZE } from './itemStatistics';

const HARD_BELOW = 0.4;
const EASY_ABOVE = 0.75;

/** How a bank question did in one exam. */
interface QuestionUse extends ItemAnalysis {
  exam: Exam;
}

export interface QuestionStatistics {
  answeredCount: number;
  /** p over all `uses`. Null when nobody answered. */
  difficulty: number | null;
  /** In the order of the exams. */
  uses: QuestionUse[];
}

type DifficultyRating =
  { level: Difficulty; isMeasured: boolean } | { level: 'untested'; isMeasured: false };

function listQuestionUses(gradedExam: GradedExam): QuestionUse[] {
  const items = analyzeVersions(gradedExam).flatMap(version => version.items);
  // Reversed so that a pooled item keeps the number that it has in the newest version.
  const distinctItems = indexBy(items.reverse(), ({ entry }) => entry.item.id);
  return [...distinctItems.values()].map(item => ({ ...item, exam: gradedExam.exam }));
}

/** Returns statistics by question id, for the questions that have complete results. */
export function collectQuestionStatistics(
  gradedExams: readonly GradedExam[],
): Map<string, QuestionStatistics> {
  const allUses = gradedExams.flatMap(listQuestionUses);
  const statisticsByQuestionId = new Map<string, QuestionStatistics>();
  groupBy(allUses, use => use.entry.item.questionId).forEach((uses, questionId) => {
    if (questionId === null) return;
    const answeredCount = sumBy(uses, use => use.statistics?.all.answeredCount ?? 0);
    const rightCount = sumBy(uses, use => use.statistics?.all.statusCounts.right ?? 0);
    const difficulty = answeredCount > 0 ? rightCount / answeredCount : null;
    statisticsByQuestionId.set(questionId, { answeredCount, difficulty, uses });
  });
  return statisticsByQuestionId;
}

/** The measured difficulty once ten students have answered; before that, the author's estimate. */
export function rateDifficulty(
  { estimatedDifficulty }: Pick<Question, 'estimatedDifficulty'>,
  statistics: QuestionStatistics | undefined,
): DifficultyRating {
  if (!statistics || statistics.difficulty === null || statistics.answeredCount < MIN_SAMPLE_SIZE) {
    return { level: estimatedDifficulty ?? 'untested', isMeasured: false };
  }
  if (statistics.difficulty < HARD_BELOW) return { level: 'hard', isMeasured: true };
  return { level: statistics.difficulty > EASY_ABOVE ? 'easy' : 'medium', isMeasured: true };
}
