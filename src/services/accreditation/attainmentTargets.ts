import {
  type AttainmentTarget,
  DEFAULT_ATTAINMENT_TARGET,
} from '../../domain/accreditation/attainmentTarget';
import { PROGRAM_TARGET_ID } from '../../domain/accreditation/records';
import type { Workspace } from '../workspace/createWorkspace';
import type { RecordReader } from '../workspace/recordReader';

/** Loads the course's own target if it has one, and otherwise the target across courses. */
export async function loadAttainmentTarget(
  workspace: RecordReader,
  courseId?: string,
): Promise<AttainmentTarget> {
  const courseTarget = courseId ? await workspace.getRecord('attainmentTarget', courseId) : null;
  const { studentPercent, scorePercent } =
    courseTarget ??
    (await workspace.getRecord('attainmentTarget', PROGRAM_TARGET_ID)) ??
    DEFAULT_ATTAINMENT_TARGET;
  return { studentPercent, scorePercent };
}

/** Saves the target of one course, or the target across courses when `courseId` is absent. */
export function saveAttainmentTarget(
  workspace: Workspace,
  target: AttainmentTarget & { courseId?: string },
): Promise<void> {
  return workspace.runTransaction(transaction =>
    transaction.putRecord('attainmentTarget', {
      ...target,
      id: target.courseId ?? PROGRAM_TARGET_ID,
    }),
  );
}
