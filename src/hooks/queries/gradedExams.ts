import {
  GRADED_EXAM_KINDS,
  loadGradedExam,
  loadGradedExams,
} from '../../services/grading/loadGradedExam';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useGradedExam(examId: string) {
  return useWorkspaceQuery({
    key: ['gradedExams', 'detail', examId],
    kinds: GRADED_EXAM_KINDS,
    load: workspace => loadGradedExam(workspace, examId),
  });
}

export function useGradedExams(courseId: string) {
  return useWorkspaceQuery({
    key: ['gradedExams', 'list', courseId],
    kinds: GRADED_EXAM_KINDS,
    load: workspace => loadGradedExams(workspace, courseId),
  });
}
