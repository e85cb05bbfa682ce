import type { RandomSource } from '../../domain/common/random';
import type { Exam, ExamGeneration } from '../../domain/exam/records';
import { copyCourse } from '../../services/courses/copyCourse';
import type { ExportRequest } from '../../services/documents/buildExport';
import { exportKeyPdf, exportPaperPdf } from '../../services/exams/examDocuments';
import { deleteExam, generateExam, reviseExam, saveExam } from '../../services/exams/exams';
import { loadEditableExam } from '../../services/exams/loadEditableExam';
import { loadQuestionPool } from '../../services/exams/loadQuestionPool';
import { loadPaperSettings, savePaperSettings } from '../../services/exams/paperSettings';
import { saveKeyOnlyExam } from '../../services/exams/saveKeyOnlyExam';
import { GRADED_EXAM_KINDS } from '../../services/grading/loadGradedExam';
import type { Workspace } from '../../services/workspace/createWorkspace';
import { useAccountServices } from '../useAccountServices';
import { useExportFile } from '../useExportFile';
import { useLocale } from '../useLocale';
import { useCourse } from './courses';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const POOL_KINDS = ['course', 'question', 'learningOutcome', ...GRADED_EXAM_KINDS] as const;

export function useQuestionPool(courseId: string) {
  return useWorkspaceQuery({
    key: ['exams', 'pool', courseId],
    kinds: POOL_KINDS,
    load: workspace => loadQuestionPool(workspace, courseId),
  });
}

export function useEditableExam(examId: string) {
  return useWorkspaceQuery({
    key: ['exams', 'editable', examId],
    kinds: [...POOL_KINDS, 'examBlueprint'],
    load: workspace => loadEditableExam(workspace, examId),
  });
}

export function usePaperSettings(examId: string) {
  return useWorkspaceQuery({
    key: ['exams', 'paperSettings', examId],
    kinds: ['examPaper'],
    load: workspace => loadPaperSettings(workspace, examId),
  });
}

function useRandomizedAction<Input, Output>(
  runAction: (workspace: Workspace, input: Input, random: RandomSource) => Promise<Output>,
) {
  return useWorkspaceAction((workspace, input: Input) => runAction(workspace, input, Math.random));
}

export function useGenerateExam() {
  return useRandomizedAction(generateExam);
}

export function useSaveExam() {
  return useRandomizedAction(saveExam);
}

export function useReviseExam() {
  return useRandomizedAction(reviseExam);
}

export function useSaveKeyOnlyExam() {
  return useWorkspaceAction(saveKeyOnlyExam);
}

export function useSavePaperSettings() {
  return useWorkspaceAction(savePaperSettings);
}

export function useDeleteExam() {
  return useWorkspaceAction(deleteExam);
}

export function useCopyCourse() {
  return useWorkspaceAction(copyCourse);
}

export function useExamExports(exam: Exam, generation: ExamGeneration) {
  const { t } = useLocale();
  const { workspace } = useAccountServices();
  const exportFile = useExportFile();
  const course = useCourse(exam.courseId).data;
  const { id, sequenceNumber } = generation;

  function exportPdf(documentName: string, buildBytes: ExportRequest['buildBytes']) {
    const version = sequenceNumber > 1 ? t('exams.version', { number: sequenceNumber }) : '';
    const title = [course?.code, exam.name, version, '-', documentName].join(' ');
    return exportFile({ title, extension: 'pdf', buildBytes });
  }

  return {
    exportPaper: () =>
      exportPdf(t('exams.print.paper'), context => exportPaperPdf(workspace, id, context)),
    exportLargePrint: () =>
      exportPdf(t('exams.print.largePrint'), context =>
        exportPaperPdf(workspace, id, context, { isLargePrint: true }),
      ),
    exportKey: () =>
      exportPdf(t('exams.key.title'), context => exportKeyPdf(workspace, id, context)),
  };
}
