import type { Student } from '../../domain/course/records';
import { buildSheetLayout } from '../../domain/sheet/buildSheetLayout';
import type { SheetLayout } from '../../domain/sheet/layout';
import { markGenerationExported } from '../exams/generations';
import { loadRoster } from '../roster/roster';
import { loadPrintSettings } from '../settings/printSettings';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';

/** Returns the layouts of every exam, so that the reader can name the exam that a refused sheet belongs to. */
export function loadSheetLayouts(workspace: RecordReader): Promise<SheetLayout[]> {
  return workspace.listRecords('sheetLayout');
}

/**
 * Stores the generation's layout for the current paper size, unless it is stored already, and
 * freezes the generation. `roster` defaults to the course's current one.
 */
export function exportSheetLayout(
  workspace: Workspace,
  generationId: string,
  roster?: readonly Student[],
): Promise<SheetLayout> {
  return workspace.runTransaction(async transaction => {
    const generation = await workspace.getRecord('examGeneration', generationId);
    if (!generation) throw new UserFacingError('sheet.errors.examChanged');
    const { courseId } = generation;
    const students = roster ?? (await loadRoster(workspace, courseId));
    const { paperSize } = await loadPrintSettings(workspace);

    const studentNumbers = students.map(student => student.number);
    const result = buildSheetLayout({ generation, studentNumbers, paperSize });
    if (!result.ok) throw new UserFacingError('sheet.errors.numberGridTooLarge');
    const layout = result.value;
    if (!(await workspace.getRecord('sheetLayout', layout.id))) {
      transaction.putRecord('sheetLayout', { ...layout, courseId });
    }
    await markGenerationExported(workspace, transaction, generationId);
    return layout;
  });
}
