import { useState } from 'react';
import { findClashingResults } from '../../../domain/grading/joinResults';
import type { SheetResult } from '../../../domain/grading/records';
import { useSaveDraft } from '../../../hooks/queries/grading';
import type { EditableSheet } from './editableSheet';
import { ReplaceDialog } from './ReplaceDialog';

/** Saves an unsaved `sheet`, asking first when its student has a result. Render `replacePrompt`. */
export function useDraftSaving(
  sheet: EditableSheet,
  jpegBytes: Uint8Array | null,
  onSaved: (saved: SheetResult) => void,
) {
  const saveDraft = useSaveDraft();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { gradedExam, result } = sheet;
  const [clashingResult] = findClashingResults(gradedExam.results, result);
  const earlier = gradedExam.gradedResults.find(graded => graded.result === clashingResult);

  function saveSheet(replacedResultId?: string) {
    setIsPromptOpen(false);
    saveDraft.mutate(
      { result, jpegBytes, replacedResultId },
      { onSuccess: saved => onSaved(saved) },
    );
  }

  return {
    earlier,
    isSaving: saveDraft.isPending,
    requestSave: () => (earlier ? setIsPromptOpen(true) : saveSheet()),
    replacePrompt: isPromptOpen && earlier && (
      <ReplaceDialog
        sheet={sheet}
        earlier={earlier}
        onSave={saveSheet}
        onClose={() => setIsPromptOpen(false)}
      />
    ),
  };
}
