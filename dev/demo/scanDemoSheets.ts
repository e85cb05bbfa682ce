import type { SheetResult } from '../../src/domain/grading/records';
import { saveDraft } from '../../src/services/grading/results';
import { createPageReader } from '../../src/services/scanning/createPageReader';
import { exportSheetLayout } from '../../src/services/sheets/sheetLayouts';
import { renderFilledSheet, type SheetMarks } from '../sheets/renderFilledSheet';
import type { DemoContext } from './demoContext';

export interface DemoSheet {
  marks: SheetMarks;
  /** What `marks` amount to, with the written answers marked. */
  result: SheetResult;
  hasUnmarkedAnswers?: boolean;
}

/** Draws each sheet and saves it through the real reader, so that it has a picture. */
export async function scanDemoSheets(
  { workspace, services }: DemoContext,
  sheets: DemoSheet[],
): Promise<void> {
  const { examId, generationId } = sheets[0].result;
  const layout = await exportSheetLayout(workspace, generationId);
  const readPage = await createPageReader(workspace, services.platform.images, examId);
  for (const [index, sheet] of sheets.entries()) {
    const scan = await readPage(renderFilledSheet(layout, sheet.marks, { seed: index + 1 }));
    if (!scan.ok) throw new Error(`Demo sheet ${index} was refused with cause=${scan.cause}`);
    const { result, jpegBytes } = scan.value;
    const answers = result.answers.map((answer, answerIndex) =>
      answer.kind === 'written' && !sheet.hasUnmarkedAnswers
        ? sheet.result.answers[answerIndex]
        : answer,
    );
    await saveDraft(workspace, { result: { ...result, answers }, jpegBytes });
  }
}
