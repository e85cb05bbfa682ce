import type { ProgramOutcome } from '../../domain/outcomes/records';
import { useDeleteProgramOutcome, useSaveProgramOutcome } from '../../hooks/queries/outcomes';
import { OutcomeFormDialog } from './OutcomeFormDialog';

interface ProgramOutcomeDialogProps {
  outcome?: ProgramOutcome;
  outcomes: readonly ProgramOutcome[];
  onClose(): void;
}

export function ProgramOutcomeDialog({ outcome, outcomes, onClose }: ProgramOutcomeDialogProps) {
  const saveOutcome = useSaveProgramOutcome();
  const deleteOutcome = useDeleteProgramOutcome();
  return (
    <OutcomeFormDialog
      kind="program"
      outcome={outcome}
      outcomes={outcomes}
      onSave={values => saveOutcome.mutate({ ...values, id: outcome?.id }, { onSuccess: onClose })}
      onDelete={() => outcome && deleteOutcome.mutate(outcome.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
