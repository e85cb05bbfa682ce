import {
  collectQuestionStatistics,
  rateDifficulty,
} from '../../domain/analysis/questionStatistics';
import type { QuestionPool } from '../../domain/exam/blueprint';
import { loadGradedExams } from '../grading/loadGradedExam';
import type { RecordReader } from '../workspace/recordReader';

export async function loadQuestionPool(workspace: RecordReader, courseId: string) {
  const [questions, gradedExams] = await Promise.all([
    workspace.listRecords('question', { courseId }),
    loadGradedExams(workspace, courseId),
  ]);
  const statisticsByQuestionId = collectQuestionStatistics(gradedExams);
  const pool: QuestionPool = {
    // Sorted, so that one seed always draws the same questions.
    questions: questions.sort((first, second) => first.createdAt - second.createdAt),
    getDifficulty(question) {
      const { level } = rateDifficulty(question, statisticsByQuestionId.get(question.id));
      return level === 'untested' ? null : level;
    },
    questionIdsByExamId: new Map(
      gradedExams.map(({ exam, generations }) => [
        exam.id,
        generations.flatMap(({ items }) => items.flatMap(item => item.questionId ?? [])),
      ]),
    ),
  };
  return { ...pool, statisticsByQuestionId };
}
