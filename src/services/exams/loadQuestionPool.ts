import type { QuestionBank } from '../../domain/bank/questionBank';
import { groupBy } from '../../domain/common/collections';
import type { QuestionPool } from '../../domain/exam/blueprint';
import { listQuestionIds } from '../../domain/exam/items';
import type { Exam } from '../../domain/exam/records';
import { loadQuestionBank } from '../bank/loadQuestionBank';
import type { Workspace } from '../workspace/createWorkspace';

export interface CoursePool extends QuestionBank, QuestionPool {
  exams: Exam[];
}

export async function loadQuestionPool(
  workspace: Workspace,
  courseId: string,
): Promise<CoursePool | null> {
  const [bank, exams, generations] = await Promise.all([
    loadQuestionBank(workspace, courseId),
    workspace.listRecords('exam', { courseId }),
    workspace.listRecords('examGeneration', { courseId }),
  ]);
  const questionIdsByExamId = new Map(
    [...groupBy(generations, generation => generation.examId)].map(([examId, examGenerations]) => [
      examId,
      examGenerations.flatMap(({ items }) => listQuestionIds(items)),
    ]),
  );
  exams.sort((first, second) => first.date.localeCompare(second.date));
  return bank && { ...bank, exams, questionIdsByExamId };
}
