import type { Exam, ExamGeneration } from '../../domain/exam/records';
import { loadRoster } from '../../services/roster/roster';
import { loadPrintSettings } from '../../services/settings/printSettings';
import { exportSheetPdf, type SheetExportOptions } from '../../services/sheets/exportSheetPdf';
import { useAccountServices } from '../useAccountServices';
import { useExportFile } from '../useExportFile';
import { useLocale } from '../useLocale';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const sheetKeys = {
  getSetupKey: (courseId: string) => ['sheets', 'setup', courseId],
};

export function useSheetSetup(courseId: string) {
  return useWorkspaceQuery({
    key: sheetKeys.getSetupKey(courseId),
    kinds: ['student', 'printSettings'],
    async load(workspace) {
      const { paperSize } = await loadPrintSettings(workspace);
      return { paperSize, studentCount: (await loadRoster(workspace, courseId)).length };
    },
  });
}

export function useExportSheets(exam: Exam, generation: ExamGeneration) {
  const { t } = useLocale();
  const { workspace } = useAccountServices();
  const exportFile = useExportFile();
  const { sequenceNumber } = generation;
  const version = sequenceNumber > 1 ? t('exams.version', { number: sequenceNumber }) : '';
  return (options: SheetExportOptions) =>
    exportFile({
      title: t(`sheet.fileTitle.${options.kind}`, { exam: `${exam.name} ${version}`.trim() }),
      extension: 'pdf',
      buildBytes: context => exportSheetPdf(workspace, generation, context, options),
    });
}
