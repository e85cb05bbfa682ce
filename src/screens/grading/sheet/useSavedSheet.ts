import { useState } from 'react';
import { findSuccessor } from '../../../domain/grading/findSuccessor';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useEditResult, useSheetPictures } from '../../../hooks/queries/grading';
import type { EditableSheet } from './editableSheet';

/** Follows the result that had `initialResultId` through changes of its id. Null once it is deleted. */
export function useSavedSheet(
  gradedExam: GradedExam,
  initialResultId: string,
): EditableSheet | null {
  const editResult = useEditResult();
  // Newest first. The previous version matches until `gradedExam` has reloaded after an edit.
  const [versions, setVersions] = useState(() =>
    gradedExam.results.filter(({ id }) => id === initialResultId),
  );
  const gradedResult = versions
    .flatMap(version => findSuccessor(gradedExam.gradedResults, version) ?? [])
    .at(0);
  const pictures = useSheetPictures(gradedResult?.result.pages ?? []).data ?? [];
  if (!gradedResult) return null;

  return {
    ...gradedResult,
    gradedExam,
    pictures,
    async applyEdit(edit) {
      const saved = await editResult({ resultId: gradedResult.result.id, edit });
      if (saved) setVersions([saved, gradedResult.result]);
    },
  };
}
