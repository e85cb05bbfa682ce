import { applyRegrade, type RegradeRequest } from '../../domain/grading/previewRegrade';
import { UserFacingError } from '../userFacingError';
import type { Workspace } from '../workspace/createWorkspace';
import { loadGradedExam } from './loadGradedExam';

/** Changes the rules that scores are derived from. No result is written. */
export function regradeExam(
  workspace: Workspace,
  { examId, request }: { examId: string; request: RegradeRequest },
): Promise<void> {
  return workspace.runTransaction(async transaction => {
    const gradedExam = await loadGradedExam(workspace, examId);
    if (!gradedExam) throw new UserFacingError('exams.errors.examDeleted');
    const stamp = { id: workspace.createId(), now: workspace.clock.now() };
    const { corrections, policy } = applyRegrade(gradedExam, request, stamp);
    for (const correction of corrections) {
      if (!gradedExam.corrections.includes(correction))
        transaction.putRecord('keyCorrection', correction);
    }
    if (policy && policy !== gradedExam.policy) transaction.putRecord('gradingPolicy', policy);
  });
}
