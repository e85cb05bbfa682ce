import { copyQuestions } from '../../services/bank/copyQuestions';
import { loadQuestionBank } from '../../services/bank/loadQuestionBank';
import { deleteQuestions, tagQuestions } from '../../services/bank/questions';
import { GRADED_EXAM_KINDS } from '../../services/grading/loadGradedExam';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const BANK_KINDS = ['course', 'question', 'learningOutcome', ...GRADED_EXAM_KINDS] as const;

export function useQuestionBank(courseId: string) {
  return useWorkspaceQuery({
    key: ['bank', 'course', courseId],
    kinds: BANK_KINDS,
    load: workspace => loadQuestionBank(workspace, courseId),
  });
}

export function useTagQuestions() {
  return useWorkspaceAction(tagQuestions);
}

export function useCopyQuestions() {
  return useWorkspaceAction(copyQuestions);
}

export function useDeleteQuestions() {
  return useWorkspaceAction(deleteQuestions);
}
