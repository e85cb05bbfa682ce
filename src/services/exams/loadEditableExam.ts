import { listQuestionIds } from '../../domain/exam/items';
import type { Blueprint, Exam, ExamGeneration } from '../../domain/exam/records';
import type { KeyCorrection } from '../../domain/grading/records';
import type { Workspace } from '../workspace/createWorkspace';
import { loadBlueprint } from './exams';
import { hasFrozenItems, isGenerationFrozen, loadCurrentGeneration } from './generations';
import { type CoursePool, loadQuestionPool } from './loadQuestionPool';

export interface EditableExam {
  exam: Exam;
  pool: CoursePool;
  blueprint: Blueprint;
  /** Null for a draft. */
  generation: ExamGeneration | null;
  corrections: KeyCorrection[];
  /** True when a change to the questions makes a new generation beside the current one. */
  isFrozen: boolean;
  /** True when a letter changed in a typed key regrades sheets that are already printed. */
  isKeyInUse: boolean;
}

export async function loadEditableExam(
  workspace: Workspace,
  examId: string,
): Promise<EditableExam | null> {
  const exam = await workspace.getRecord('exam', examId);
  if (!exam) return null;
  const [pool, savedBlueprint, generation, corrections] = await Promise.all([
    loadQuestionPool(workspace, exam.courseId),
    loadBlueprint(workspace, examId),
    loadCurrentGeneration(workspace, exam),
    workspace.listRecords('keyCorrection', { examId }),
  ]);
  // The review may have swapped questions since the blueprint was saved.
  const blueprint = generation
    ? { ...savedBlueprint, pickedQuestionIds: listQuestionIds(generation.items) }
    : savedBlueprint;
  const isFrozen = generation !== null && (await isGenerationFrozen(workspace, generation));
  const isKeyInUse = generation !== null && (await hasFrozenItems(workspace, generation));
  return pool && { exam, pool, blueprint, generation, corrections, isFrozen, isKeyInUse };
}
