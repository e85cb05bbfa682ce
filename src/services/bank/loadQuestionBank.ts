import { collectQuestionStatistics } from '../../domain/analysis/questionStatistics';
import type { QuestionBank } from '../../domain/bank/questionBank';
import { loadGradedExams } from '../grading/loadGradedExam';
import { listLearningOutcomes } from '../outcomes/outcomes';
import type { Workspace } from '../workspace/createWorkspace';
import { listQuestions } from './questions';

export async function loadQuestionBank(
  workspace: Workspace,
  courseId: string,
): Promise<QuestionBank | null> {
  const [course, questions, outcomes, gradedExams] = await Promise.all([
    workspace.getRecord('course', courseId),
    listQuestions(workspace, courseId),
    listLearningOutcomes(workspace, courseId),
    loadGradedExams(workspace, courseId),
  ]);
  const statistics = collectQuestionStatistics(gradedExams);
  return course && { course, questions, outcomes, statistics };
}
