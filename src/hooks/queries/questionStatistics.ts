import { collectQuestionStatistics } from '../../domain/analysis/questionStatistics';
import { GRADED_EXAM_KINDS, loadGradedExams } from '../../services/grading/loadGradedExam';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/** The measured statistics of a course's questions, by question id. */
export function useQuestionStatistics(courseId: string) {
  return useWorkspaceQuery({
    key: ['analysis', 'questions', courseId],
    kinds: GRADED_EXAM_KINDS,
    load: async workspace => collectQuestionStatistics(await loadGradedExams(workspace, courseId)),
  });
}
