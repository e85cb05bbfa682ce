import type { ExamGeneration } from '../../domain/exam/records';
import type { DocumentContext } from '../documents/documentContext';
import { buildSheetPdf, ONE_BLANK_SHEET } from '../documents/sheet/buildSheetPdf';
import { loadRoster } from '../roster/roster';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { exportSheetLayout } from './sheetLayouts';

export type SheetExportOptions =
  { kind: 'blank' } | { kind: 'named'; spareCount: number; hasSignatureList: boolean };

/** Stores the layout before building the PDF, so that no sheet exists that cannot be read. */
export async function exportSheetPdf(
  workspace: Workspace,
  generation: ExamGeneration,
  context: DocumentContext,
  options: SheetExportOptions,
): Promise<Uint8Array> {
  const { id, examId, courseId } = generation;
  const course = await workspace.getRecord('course', courseId);
  const exam = await workspace.getRecord('exam', examId);
  if (!course || !exam) throw new UserFacingError('sheet.errors.examChanged');
  const students = await loadRoster(workspace, courseId);
  const layout = await exportSheetLayout(workspace, id, students);
  const selection =
    options.kind === 'named'
      ? { students, blankCount: options.spareCount, hasSignatureList: options.hasSignatureList }
      : ONE_BLANK_SHEET;
  return buildSheetPdf(context, { course, exam, generation, layout }, selection);
}
