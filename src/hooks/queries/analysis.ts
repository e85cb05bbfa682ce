import { findStudent } from '../../domain/analysis/classReport';
import {
  CLASS_REPORT_KINDS,
  loadClassReport,
  saveExamWeights,
} from '../../services/analysis/classReport';
import { EXAM_REPORT_KINDS, loadExamReport } from '../../services/analysis/examReport';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useExamReport(examId: string) {
  return useWorkspaceQuery({
    key: ['analysis', 'exam', examId],
    kinds: EXAM_REPORT_KINDS,
    load: workspace => loadExamReport(workspace, examId),
  });
}

export function useClassReport(courseId: string) {
  return useWorkspaceQuery({
    key: ['analysis', 'class', courseId],
    kinds: CLASS_REPORT_KINDS,
    load: workspace => loadClassReport(workspace, courseId),
  });
}

export function useStudentReport(courseId: string, studentNumber: string) {
  return useWorkspaceQuery({
    key: ['analysis', 'student', courseId, studentNumber],
    kinds: CLASS_REPORT_KINDS,
    async load(workspace) {
      const classReport = await loadClassReport(workspace, courseId);
      const progress = classReport && findStudent(classReport, studentNumber);
      return classReport && progress && { classReport, progress };
    },
  });
}

export function useSaveExamWeights() {
  return useWorkspaceAction(saveExamWeights);
}
