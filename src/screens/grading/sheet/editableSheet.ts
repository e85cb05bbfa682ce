import type { ExamItem } from '../../../domain/exam/records';
import { listPrintedItems } from '../../../domain/grading/createBlankResult';
import type { ResultEdit } from '../../../domain/grading/editResult';
import type { GradedExam, GradedResult } from '../../../domain/grading/gradeExam';
import type { DisplayedPicture } from '../../../hooks/queries/grading';

/** A sheet on screen. The same components edit a capture in memory and a saved result. */
export interface EditableSheet extends GradedResult {
  gradedExam: GradedExam;
  pictures: readonly DisplayedPicture[];
  applyEdit(edit: ResultEdit): unknown;
}

export interface SheetProps {
  sheet: EditableSheet;
}

/** In printed order. While the booklet is unknown, only their types and option counts apply. */
export function listSheetItems({ gradedExam, result, score }: EditableSheet): ExamItem[] {
  if (score.answers.length > 0) return score.answers.map(({ entry }) => entry.item);
  return gradedExam.generations
    .filter(({ id }) => id === result.generationId)
    .flatMap(listPrintedItems);
}
