import { useState } from 'react';
import type { LearningOutcome } from '../../domain/outcomes/records';
import { useDeleteLearningOutcome, useSaveLearningOutcome } from '../../hooks/queries/outcomes';
import { MappingEditor } from './MappingEditor';
import { OutcomeFormDialog } from './OutcomeFormDialog';

interface LearningOutcomeDialogProps {
  courseId: string;
  outcome?: LearningOutcome;
  outcomes: readonly LearningOutcome[];
  onClose(): void;
  /** Defaults to `onClose`. */
  onDeleted?(): void;
}

export function LearningOutcomeDialog({
  courseId,
  outcome,
  outcomes,
  onClose,
  onDeleted = onClose,
}: LearningOutcomeDialogProps) {
  const saveOutcome = useSaveLearningOutcome();
  const deleteOutcome = useDeleteLearningOutcome();
  const [editedWeights, setEditedWeights] = useState<LearningOutcome['programOutcomeWeights']>();
  const programOutcomeWeights = editedWeights ?? outcome?.programOutcomeWeights ?? {};

  return (
    <OutcomeFormDialog
      kind="learning"
      outcome={outcome}
      outcomes={outcomes}
      hasOtherChanges={editedWeights !== undefined}
      onSave={values =>
        saveOutcome.mutate(
          { ...outcome, ...values, courseId, programOutcomeWeights },
          { onSuccess: onClose },
        )
      }
      onDelete={() => outcome && deleteOutcome.mutate(outcome, { onSuccess: () => onDeleted() })}
      onClose={onClose}
    >
      <MappingEditor weights={programOutcomeWeights} onChange={setEditedWeights} />
    </OutcomeFormDialog>
  );
}
